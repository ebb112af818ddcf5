import { appendValue } from "./collections.ts";
import { EARTH_RADIUS_KM, toRadians, type Coordinates } from "./distance.ts";

const CELLS_PER_DEGREE = 200;
const METRES_PER_DEGREE = toRadians(1) * EARTH_RADIUS_KM * 1000;

/** An unrounded planar approximation, for points a few kilometres apart at most. */
export function estimateDistanceMetres(from: Coordinates, to: Coordinates): number {
  const east = (to.lng - from.lng) * Math.cos(toRadians(from.lat));
  return Math.sqrt(east ** 2 + (to.lat - from.lat) ** 2) * METRES_PER_DEGREE;
}

/** An in-memory spatial index. Points are only found in the partition that they were added to. */
export class PointGrid<Point extends Coordinates> {
  private readonly partitions = new Map<string, Map<number, Point[]>>();

  addPoint(partition: string, point: Point): void {
    const cells = this.partitions.get(partition) ?? new Map<number, Point[]>();
    this.partitions.set(partition, cells);
    const cellId = getCellId(getCellIndex(point.lat), getCellIndex(point.lng));
    appendValue(cells, cellId, point);
  }

  findNearest(
    partitions: string[],
    centre: Coordinates,
    radiusMetres: number,
    isEligible: (point: Point) => boolean = () => true,
  ): Point | undefined {
    const cellIds = listCellIds(centre, radiusMetres);
    let nearest: Point | undefined;
    let nearestMetres = radiusMetres;
    for (const partition of partitions) {
      const cells = this.partitions.get(partition);
      if (!cells) continue;
      for (const cellId of cellIds) {
        for (const point of cells.get(cellId) ?? []) {
          const metres = estimateDistanceMetres(centre, point);
          if (metres >= nearestMetres || !isEligible(point)) continue;
          nearest = point;
          nearestMetres = metres;
        }
      }
    }
    return nearest;
  }
}

function getCellIndex(degrees: number): number {
  return Math.floor(degrees * CELLS_PER_DEGREE);
}

function getCellId(row: number, column: number): number {
  return row * 360 * CELLS_PER_DEGREE + column;
}

function listCellIds({ lat, lng }: Coordinates, radiusMetres: number): number[] {
  const latSpan = radiusMetres / METRES_PER_DEGREE;
  const lngSpan = Math.min(180, latSpan / Math.cos(toRadians(lat)));
  const cellIds: number[] = [];
  for (let row = getCellIndex(lat - latSpan); row <= getCellIndex(lat + latSpan); row += 1) {
    const lastColumn = getCellIndex(lng + lngSpan);
    for (let column = getCellIndex(lng - lngSpan); column <= lastColumn; column += 1) {
      cellIds.push(getCellId(row, column));
    }
  }
  return cellIds;
}
