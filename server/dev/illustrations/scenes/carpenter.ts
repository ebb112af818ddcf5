import { drawGarden, drawKitchenRoom, drawRoom } from "../backdrops.ts";
import { drawBooks, drawCabinet, drawCabinetDoors, drawDoor, drawRug } from "../furniture.ts";
import { BLOSSOM, BRASS, darkenColor, LEAF, RED, WHITE, type Scene } from "../palettes.ts";
import { drawBox, drawFurniture, drawPlane, moveForward } from "../perspective.ts";
import { drawBush, drawLantern, drawPlant, drawStar, drawSuzani, drawTeapot } from "../props.ts";
import {
  castShadow,
  drawCylinder,
  drawEllipse,
  drawPanel,
  drawPath,
  drawPipe,
  drawRect,
  drawSolid,
  joinShapes,
  mirrorShapes,
  repeatInGrid,
  repeatShape,
  transformShapes,
} from "../shapes.ts";
import { drawToolbox } from "../tools.ts";

const drawKitchen: Scene = (palette) => [
  drawKitchenRoom(palette),
  drawRect(120, 186, 560, 120, "url(#beam)"),
  castShadow(
    drawBox(
      120,
      55,
      540,
      132,
      50,
      darkenColor(palette.wood, 0.2),
      drawCabinetDoors(120, 55, 540, 134, 6, palette.wood),
    ),
  ),
  drawCabinet(110, 312, 550, palette.dark, palette.wood),
  drawPlane(410, 312, 22, 120, 56, "#8e9aa3"),
  drawPipe("M490 314v-54a18 18 0 0 0-36 0v6", BRASS, 8),
  castShadow(
    drawPanel(160, 240, 52, 74, palette.wood, 12),
    drawPanel(180, 218, 12, 28, palette.wood, 5),
  ),
  drawTeapot(280, 319, 0.95),
  drawPlant(620, 318, 0.52, palette.accent),
  drawRug(220, 320, palette),
];

const drawInteriorDoor: Scene = (palette) => [
  drawRoom(palette, drawRect(0, 310, 800, 140, palette.dark), drawPanel(0, 304, 800, 10, WHITE, 0)),
  transformShapes(
    "translate(400 460) scale(1.3 1.06) translate(-400 -460)",
    drawDoor(325, 110, darkenColor(palette.wood, 0.05)),
  ),
  drawSuzani(160, 190, 1, palette),
  drawPanel(545, 240, 30, 30, WHITE, 5),
  drawLantern(640, 180),
  drawRug(240, 280, palette),
  drawPlant(660, 500, 1.3, palette.accent),
  drawToolbox(150, 530, RED),
];

const drawBookcase: Scene = (palette) => [
  drawRoom(palette),
  drawFurniture(
    200,
    80,
    380,
    60,
    palette.wood,
    repeatInGrid(3, 3, (column, row) => {
      const [x, y] = [212 + column * 122, 92 + row * 88];
      const books = drawBooks(x + 5, y + 78, 5 + ((column + row) % 3), palette);
      const ornament =
        row === 1 ? drawTeapot(x + 42, y + 78, 0.8) : drawPlant(x + 56, y + 78, 0.4, WHITE);
      return joinShapes(
        drawRect(x, y, 112, 78, darkenColor(palette.wood, 0.45)),
        drawRect(x, y, 112, 44, "url(#shade)"),
        (column + row) % 3 === 2 ? ornament : books,
      );
    }),
    drawCabinetDoors(206, 352, 368, 106, 4, palette.wood),
  ),
  drawPlant(105, 510, 1.4, palette.dark),
  drawRug(210, 360, palette),
  drawToolbox(700, 545, palette.accent),
];

function drawBalustrade(x: number, count: number, color: string): string {
  return joinShapes(
    repeatShape(count, (baluster) =>
      drawSolid(
        `M${x + 10 + baluster * 26} 322h8q-3 18 5 34-6 12-5 34h-8q1-22-5-34 8-16 5-34Z`,
        color,
      ),
    ),
    drawPanel(x, 314, count * 26 + 4, 11, color),
  );
}

const drawTapchan: Scene = ({ accent, dark, wood }) => [
  drawGarden(390),
  drawEllipse(420, 500, 360, 62, "url(#contact)"),
  mirrorShapes(388, drawCylinder(200, 130, 16, 330, darkenColor(wood, 0.15))),
  drawBalustrade(204, 14, wood),
  drawBox(
    196,
    390,
    384,
    26,
    170,
    wood,
    repeatShape(12, (star) => drawStar(223 + star * 30, 403, 8, darkenColor(wood, 0.3))),
  ),
  drawPlane(210, 389, 14, 356, 144, "#b8323a"),
  repeatShape(9, (stripe) =>
    drawPlane(224 + stripe * 38, 389, 14, 12, 144, stripe % 2 ? BRASS : dark),
  ),
  repeatShape(
    4,
    (cushion) =>
      drawPanel(226 + cushion * 86, 346, 78, 52, cushion % 2 ? accent : dark, 16) +
      drawStar(265 + cushion * 86, 372, 13, "#ffffffa0"),
  ),
  moveForward(
    70,
    drawRect(330, 366, 10, 28, "#6b452b"),
    drawRect(440, 366, 10, 28, "#6b452b"),
    drawBox(315, 360, 150, 9, 50, wood),
    drawTeapot(385, 365, 0.7),
  ),
  moveForward(
    170,
    mirrorShapes(
      388,
      drawCylinder(194, 140, 18, 324, wood),
      drawSolid("M212 146h66q-56 10-66 62Z", wood),
      drawBalustrade(208, 2, wood),
    ),
    drawSolid("M160 140l90-62h276l90 62Z", dark),
    drawPanel(160, 136, 456, 15, wood),
    repeatShape(24, (tooth) => drawPath(`M${161 + tooth * 19} 150h18l-9 12Z`, wood)),
  ),
  drawBush(50, 570, 1.1, LEAF, BLOSSOM),
];

export const CARPENTER_SCENES = [drawKitchen, drawInteriorDoor, drawBookcase, drawTapchan];
