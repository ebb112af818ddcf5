import { getKmPerLongitudeDegree, KM_PER_DEGREE, type Coordinates } from "@/utils/geography";

// Distances from a few search centres locate a stored point, so only a cell's centre is ever sent.
const CELL_SIZE_KM = 0.5;
const LAT_STEP = CELL_SIZE_KM / KM_PER_DEGREE;
const GRID_LINE_OFFSETS = [-2.5, -1.5, -0.5, 0.5, 1.5, 2.5];
const GRID_EXTENT = 3;

/** The step is the same within a degree of latitude, which keeps the grid's columns straight. */
function getLngStep(lat: number): number {
  return CELL_SIZE_KM / getKmPerLongitudeDegree(Math.round(lat));
}

function snapValue(value: number, step: number): number {
  return Number(((Math.floor(value / step) + 0.5) * step).toFixed(5));
}

/** The centre of the fixed 500 m cell that contains `point`. */
export function snapToGrid(point: Coordinates): Coordinates {
  const lat = snapValue(point.lat, LAT_STEP);
  return { lat, lng: snapValue(point.lng, getLngStep(lat)) };
}

function offsetByCells(
  { lat, lng }: Coordinates,
  rowOffset: number,
  columnOffset: number,
): Coordinates {
  return { lat: lat + rowOffset * LAT_STEP, lng: lng + columnOffset * getLngStep(lat) };
}

export function getCellCorners(centre: Coordinates): Coordinates[] {
  return [
    offsetByCells(centre, -0.5, -0.5),
    offsetByCells(centre, -0.5, 0.5),
    offsetByCells(centre, 0.5, 0.5),
    offsetByCells(centre, 0.5, -0.5),
  ];
}

/** The grid around the cell at `centre`. */
export function getGridLines(centre: Coordinates): Coordinates[][] {
  return GRID_LINE_OFFSETS.flatMap((offset) => [
    [offsetByCells(centre, offset, -GRID_EXTENT), offsetByCells(centre, offset, GRID_EXTENT)],
    [offsetByCells(centre, -GRID_EXTENT, offset), offsetByCells(centre, GRID_EXTENT, offset)],
  ]);
}
