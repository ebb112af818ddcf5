import { darkenColor, IRON, RED, STEEL } from "./palettes.ts";
import { drawBush } from "./props.ts";
import {
  castShadow,
  drawContactShadow,
  drawDisc,
  drawEllipse,
  drawPanel,
  drawPipe,
  drawSolid,
  drawStroke,
  mirrorShapes,
  placeShapes,
  repeatShape,
  transformShapes,
} from "./shapes.ts";

// `x` and `y` are the middle of the object's base.

export function drawToolbox(x: number, y: number, color: string): string {
  return placeShapes(
    x,
    y,
    1,
    drawContactShadow(0, 0, 70),
    drawPipe("M-24-62v-16h48v16", IRON, 8),
    drawPanel(-60, -52, 120, 52, color, 6),
    drawPanel(-63, -66, 126, 22, darkenColor(color, 0.2), 6),
    mirrorShapes(0, drawPanel(-42, -53, 13, 20, STEEL)),
  );
}

export function drawPaintCan(x: number, y: number, scale: number, color: string): string {
  return placeShapes(
    x,
    y,
    scale,
    drawContactShadow(0, 0, 42),
    drawSolid("M-34-70v66q34 14 68 0v-66Z", "#dde3e7"),
    drawSolid("M-34-48v30q34 14 68 0v-30q-34 14-68 0Z", color),
    drawEllipse(0, -70, 35, 10, STEEL),
    drawEllipse(0, -70, 30, 7, color),
    drawStroke("M-14-64v14M-5-63v6", color, 6),
  );
}

export function drawRoller(x: number, y: number, color: string): string {
  return transformShapes(
    `translate(${x} ${y}) rotate(9)`,
    castShadow(
      drawPipe("M0 0v-170", "#d9a760", 9),
      drawPipe("M0-170v-24l50-12v-30h-10", STEEL, 5),
      drawPanel(-48, -253, 90, 34, color, 12),
    ),
  );
}

export function drawLadder(x: number, y: number): string {
  return placeShapes(
    x,
    y,
    1,
    drawContactShadow(0, 0, 70),
    mirrorShapes(0, drawPipe("M-24-230L-36-16", "#8b98a3", 7)),
    repeatShape(4, (step) => drawPanel(-32 - step * 6, -185 + step * 48, 64 + step * 12, 9, STEEL)),
    mirrorShapes(0, drawPipe("M-26-230L-56 0", STEEL, 10)),
    drawPanel(-36, -240, 72, 15, RED, 5),
  );
}

export function drawShovel(x: number, y: number): string {
  return transformShapes(
    `translate(${x} ${y}) rotate(10)`,
    drawContactShadow(0, 0, 34),
    drawPipe("M0-50v-160", "#c9935a", 10),
    drawPipe("M0-208l-15-26h30Z", RED, 7),
    drawSolid("M-27-66h54v36Q24-4 0 6-24-4-27-30Z", STEEL),
  );
}

export function drawWheelbarrow(x: number, y: number, color: string, loadColor: string): string {
  return placeShapes(
    x,
    y,
    1,
    drawContactShadow(0, 0, 110),
    drawPipe("M-70-30L60-62l76-36M46-58l14 56 18-66", IRON, 8),
    drawBush(-12, -66, 0.95, loadColor),
    drawSolid("M-108-104H82L58-48H-62Z", color),
    drawPipe("M-110-104H84", color, 9),
    drawDisc(-70, -29, 29, IRON),
    drawDisc(-70, -29, 14, STEEL),
  );
}
