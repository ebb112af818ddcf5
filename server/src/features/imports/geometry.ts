import { z } from "zod";
import type { Coordinates } from "../../domain/distance.ts";

/** Longitude, then latitude. */
const positionSchema = z.tuple([z.number(), z.number()], z.number());
type Position = z.infer<typeof positionSchema>;
const lineSchema = z.array(positionSchema).min(1);

export const geometrySchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("Point"), coordinates: positionSchema }),
  z.object({ type: z.literal("LineString"), coordinates: lineSchema }),
  z.object({ type: z.literal(["MultiLineString", "Polygon"]), coordinates: z.array(lineSchema) }),
  z.object({ type: z.literal("MultiPolygon"), coordinates: z.array(z.array(lineSchema)) }),
]);
export type Geometry = z.infer<typeof geometrySchema>;

function listLines(geometry: Geometry): Position[][] {
  if (geometry.type === "Point") return [[geometry.coordinates]];
  if (geometry.type === "LineString") return [geometry.coordinates];
  return geometry.type === "MultiPolygon" ? geometry.coordinates.flat() : geometry.coordinates;
}

function computeBounds(positions: Position[]): Record<"west" | "east" | "south" | "north", number> {
  const bounds = { west: Infinity, east: -Infinity, south: Infinity, north: -Infinity };
  for (const [lng, lat] of positions) {
    bounds.west = Math.min(bounds.west, lng);
    bounds.east = Math.max(bounds.east, lng);
    bounds.south = Math.min(bounds.south, lat);
    bounds.north = Math.max(bounds.north, lat);
  }
  return bounds;
}

/** A vertex in the middle of a line, which is on the street, or the centre of a polygon's bounds. */
export function findLabelPoint(geometry: Geometry): Coordinates | undefined {
  const positions = listLines(geometry).flat();
  const middle = positions[Math.floor(positions.length / 2)];
  if (!middle) return undefined;
  if (!geometry.type.endsWith("Polygon")) return { lat: middle[1], lng: middle[0] };
  const { west, east, south, north } = computeBounds(positions);
  return { lat: (south + north) / 2, lng: (west + east) / 2 };
}

/** By the even-odd rule, which also handles holes and exclaves. */
export function createContainmentTest(polygon: Geometry): (point: Coordinates) => boolean {
  const rings = listLines(polygon);
  const { west, east, south, north } = computeBounds(rings.flat());
  const edges = rings.flatMap((ring) =>
    ring.map((end, index): [Position, Position] => [ring[index - 1] ?? end, end]),
  );
  return ({ lat, lng }) => {
    if (lng < west || lng > east || lat < south || lat > north) return false;
    let isInside = false;
    for (const [start, end] of edges) {
      if (start[1] > lat === end[1] > lat) continue;
      const crossingLng = start[0] + ((lat - start[1]) / (end[1] - start[1])) * (end[0] - start[0]);
      if (lng < crossingLng) isInside = !isInside;
    }
    return isInside;
  };
}
