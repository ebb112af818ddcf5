import { drawFacade, drawGarden, drawMasonry, drawRoom, drawTiledFloor } from "../backdrops.ts";
import { drawDoor } from "../furniture.ts";
import {
  BLOSSOM,
  BRASS,
  BRICK,
  darkenColor,
  IRON,
  LEAF,
  lightenColor,
  RED,
  SHADOW,
  STEEL,
  WHITE,
  type Scene,
} from "../palettes.ts";
import { drawBox, drawFurniture, drawPlane, FLOOR_Y, moveForward } from "../perspective.ts";
import {
  drawBush,
  drawGauge,
  drawLantern,
  drawPlant,
  drawStar,
  drawSuzani,
  drawWindow,
} from "../props.ts";
import {
  castShadow,
  drawDisc,
  drawPanel,
  drawPath,
  drawPipe,
  drawRect,
  drawSolid,
  drawStroke,
  mirrorShapes,
  placeShapes,
  repeatInGrid,
  repeatShape,
} from "../shapes.ts";
import { drawToolbox } from "../tools.ts";

function drawScroll(x: number, y: number, scale: number, color: string): string {
  return placeShapes(
    x,
    y,
    scale,
    mirrorShapes(
      0,
      drawStroke("M0 34C-6 6-40 6-40-16c0-22 32-22 32-4 0 11-16 12-17 2", color, 4.5),
    ),
  );
}

function drawWeldingMachine(x: number, y: number): string {
  return placeShapes(
    x,
    y,
    1,
    drawToolbox(0, 0, "#f08a24"),
    drawPanel(-48, -40, 96, 34, IRON),
    drawGauge(-26, -23, 12, STEEL),
    drawPipe("M22-20c10 50 70 34 100 18", IRON, 5),
    drawDisc(22, -22, 7, RED),
    drawSolid("M-138-50q34-40 66 0v34q-33 32-66 0Z", IRON),
    drawPanel(-126, -46, 42, 20, "#3fb7a0"),
  );
}

const drawGate: Scene = (palette) => [
  drawGarden(400),
  drawTiledFloor("#d6cab8"),
  drawPlane(190, FLOOR_Y, 0, 450, 120, `${SHADOW}26`),
  mirrorShapes(
    400,
    drawMasonry(0, 240, 130, 220, 20, BRICK),
    repeatShape(8, (bar) => {
      const [x, y] = [200 + bar * 26, 176 - Math.sin(bar / 4.6) * 78];
      return drawPipe(`M${x} 300V${y}`, IRON, 6) + drawPath(`M${x} ${y - 22}l7 16-7 9-7-9Z`, BRASS);
    }),
    drawPanel(184, 270, 214, 184, palette.dark),
    drawStroke("M186 454V205q100-85 211-80v329ZM186 270h211", IRON, 9),
    drawStroke("M208 292h168v140H208Z", BRASS, 3),
    drawScroll(292, 350, 1.4, BRASS),
    drawStar(292, 408, 12, BRASS),
    drawScroll(292, 228, 0.85, IRON),
    drawDisc(386, 360, 7, BRASS),
    drawMasonry(118, 170, 62, 294, 20, lightenColor(BRICK, 0.12)),
    drawRect(118, 170, 62, 294, "url(#round)"),
    drawPanel(110, 156, 78, 16, "#e9e0d0"),
    drawLantern(149, 152),
    drawBush(55, 492, 0.95, LEAF, BLOSSOM),
  ),
];

const drawStairRailing: Scene = (palette) => [
  drawRoom(palette),
  drawSuzani(190, 130, 0.9, palette),
  repeatShape(9, (index) => {
    const step = 8 - index;
    const [x, y] = [150 + step * 68, 428 - step * 34];
    return (
      drawBox(x, y, 700, step ? 36 : 32, 100, WHITE) +
      drawBox(x - 6, y - 6, 78, 9, 106, palette.wood)
    );
  }),
  moveForward(
    100,
    drawPath("M218 460L810 164v296Z", lightenColor(palette.dark, 0.1)),
    castShadow(
      repeatShape(
        9,
        (step) =>
          drawPipe(`M${170 + step * 68} ${422 - step * 34}v-150`, IRON, 7) +
          drawScroll(204 + step * 68, 325 - step * 34, 0.72, IRON) +
          drawDisc(170 + step * 68, 345 - step * 34, 6, BRASS),
      ),
      drawPipe("M170 395L790 85", IRON, 6),
      drawPipe("M150 296q-16-14 8-20L790-40", darkenColor(palette.wood, 0.2), 15),
    ),
  ),
  drawWeldingMachine(560, 550),
  drawPlant(65, 510, 1.1, palette.accent),
];

const drawWindowGrille: Scene = (palette) => [
  drawFacade(palette.wall),
  drawPanel(212, 72, 376, 316, lightenColor(palette.wall, 0.6)),
  drawWindow(245, 105, 310, 250),
  castShadow(
    repeatShape(
      7,
      (bar) =>
        drawPipe(`M${232 + bar * 56} 84v280`, IRON, 7) +
        drawPath(`M${232 + bar * 56} 58l8 18-8 12-8-12Z`, BRASS),
    ),
    drawStroke("M232 104h336M232 180h336M232 290h336M232 364h336", IRON, 7),
    repeatInGrid(3, 2, (column, row) =>
      drawScroll(288 + column * 112, 146 + row * 184, 0.98, IRON),
    ),
    repeatShape(
      3,
      (column) =>
        drawStroke(`M${288 + column * 112} 182l54 53-54 53-54-53Z`, IRON, 5) +
        drawStar(288 + column * 112, 235, 16, BRASS),
    ),
  ),
  drawLantern(135, 220),
  drawBush(110, 490, 1.25, LEAF, BLOSSOM),
  drawBush(730, 490, 1.1, LEAF, WHITE),
  drawWeldingMachine(520, 545),
];

const drawCanopy: Scene = (palette) => [
  drawFacade(palette.wall),
  drawWindow(30, 200, 90, 140),
  drawWindow(680, 200, 90, 140),
  drawDoor(325, 205, palette.wood),
  drawPath("M215 175h380l40 110H260Z", "url(#shade)"),
  drawFurniture(270, 444, 260, 90, "#c9c2b8"),
  castShadow(
    drawSolid("M190 175Q400 0 610 175Z", palette.accent),
    drawPath("M215 175Q400 55 585 175Z", darkenColor(palette.accent, 0.3)),
    mirrorShapes(
      400,
      drawPipe("M400 87Q295 87 190 175h210M222 175v318M222 270q8-84 84-95", IRON, 9),
      drawScroll(248, 204, 0.5, IRON),
      drawScroll(325, 152, 0.6, BRASS),
      drawDisc(222, 330, 9, BRASS),
      drawPanel(208, 486, 28, 10, IRON),
    ),
    drawScroll(400, 140, 0.95, BRASS),
  ),
  mirrorShapes(400, drawPlant(145, 510, 1, palette.dark)),
];

export const WELDER_SCENES = [drawGate, drawStairRailing, drawWindowGrille, drawCanopy];
