// One-point perspective. Coordinates are on the back wall; `depth` is the distance in front of it.
import { darkenColor, lightenColor, SHADOW } from "./palettes.ts";
import { blurShapes, drawPanel, drawPath, joinShapes, placeShapes } from "./shapes.ts";

export const FLOOR_Y = 460;

const VANISHING_POINT = { x: 250, y: 200 };
const CAMERA_DISTANCE = 1000;

type Point = [x: number, y: number, depth: number];

function getScale(depth: number): number {
  return CAMERA_DISTANCE / (CAMERA_DISTANCE - depth);
}

function projectPoint([x, y, depth]: Point): [number, number] {
  return [
    VANISHING_POINT.x + (x - VANISHING_POINT.x) * getScale(depth),
    VANISHING_POINT.y + (y - VANISHING_POINT.y) * getScale(depth),
  ];
}

function drawFace(points: Point[], fill: string): string {
  return drawPath(`M${points.map(projectPoint).join(" ")}Z`, fill);
}

export function moveForward(depth: number, ...shapes: string[]): string {
  return placeShapes(...projectPoint([0, 0, depth]), getScale(depth), ...shapes);
}

/** A horizontal rectangle at the height `y`, from `depth` to `depth + length`. */
export function drawPlane(
  x: number,
  y: number,
  depth: number,
  width: number,
  length: number,
  fill: string,
): string {
  return drawFace(
    [
      [x, y, depth],
      [x + width, y, depth],
      [x + width, y, depth + length],
      [x, y, depth + length],
    ],
    fill,
  );
}

/** A box that stands out from the wall. `details` are drawn on its front. */
export function drawBox(
  x: number,
  y: number,
  width: number,
  height: number,
  depth: number,
  color: string,
  ...details: string[]
): string {
  const bottom = y + height;
  const drawSide = (sideX: number, fill: string): string =>
    drawFace(
      [
        [sideX, y, 0],
        [sideX, y, depth],
        [sideX, bottom, depth],
        [sideX, bottom, 0],
      ],
      fill,
    );
  return joinShapes(
    x > VANISHING_POINT.x ? drawSide(x, darkenColor(color, 0.16)) : "",
    x + width < VANISHING_POINT.x ? drawSide(x + width, darkenColor(color, 0.3)) : "",
    y > VANISHING_POINT.y ? drawPlane(x, y, 0, width, depth, lightenColor(color, 0.25)) : "",
    bottom < VANISHING_POINT.y
      ? drawPlane(x, bottom, 0, width, depth, darkenColor(color, 0.35))
      : "",
    moveForward(depth, drawPanel(x, y, width, height, color, 1), ...details),
  );
}

/** A box on the floor, with its shadow on the floor and the wall. */
export function drawFurniture(
  x: number,
  y: number,
  width: number,
  depth: number,
  color: string,
  ...details: string[]
): string {
  const edgeX = x + width + depth * 0.55;
  return joinShapes(
    blurShapes(
      drawPlane(x - 4, FLOOR_Y, 0, width + 34, depth + 26, `${SHADOW}66`),
      drawFace(
        [
          [x + width, y, 0],
          [edgeX, y + depth / 3, 0],
          [edgeX, FLOOR_Y, 0],
          [x + width, FLOOR_Y, depth],
        ],
        `${SHADOW}40`,
      ),
    ),
    drawBox(x, y, width, FLOOR_Y - y, depth, color, ...details),
  );
}
