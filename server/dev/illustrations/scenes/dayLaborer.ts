import { drawGarden, drawRoom } from "../backdrops.ts";
import { drawTableLamp } from "../furniture.ts";
import {
  darkenColor,
  IRON,
  LEAF,
  lightenColor,
  RED,
  STEEL,
  varyColor,
  WHITE,
  type Scene,
} from "../palettes.ts";
import { drawBox, drawPlane, FLOOR_Y } from "../perspective.ts";
import { drawBush, drawPlant, drawTree, drawWindow } from "../props.ts";
import {
  drawCircle,
  drawContactShadow,
  drawDisc,
  drawEllipse,
  drawPanel,
  drawPath,
  drawPipe,
  drawRect,
  drawSolid,
  drawStroke,
  placeShapes,
  repeatInGrid,
  repeatShape,
  transformShapes,
} from "../shapes.ts";
import { drawShovel, drawWheelbarrow } from "../tools.ts";

const CARDBOARD = "#d6a56a";

function drawCarton(x: number, y: number, width: number, height: number, depth: number): string {
  return drawBox(
    x,
    y,
    width,
    height,
    depth,
    varyColor(CARDBOARD, x + y),
    drawRect(x + width / 2 - 9, y, 18, height * 0.38, "#f3dfb4"),
    drawRect(x + 10, y + height - 32, width * 0.3, 20, WHITE, 2),
    drawStroke(`M${x + width - 20} ${y + height - 12}v-18m-6 6l6-6 6 6`, "#7a4f28", 2.5),
  );
}

function drawFence(color: string): string {
  return (
    drawRect(0, 290, 800, 10, darkenColor(color, 0.25)) +
    repeatShape(25, (picket) =>
      drawSolid(`M${picket * 33} 350v-88l13-16 13 16v88Z`, varyColor(color, picket)),
    )
  );
}

const drawMovingBoxes: Scene = (palette) => [
  drawRoom(palette),
  drawWindow(70, 80, 130, 180),
  drawEllipse(440, 490, 300, 44, "url(#contact)"),
  drawCarton(470, 345, 135, 115, 100),
  drawCarton(315, 335, 150, 125, 110),
  drawCarton(175, 360, 135, 100, 120),
  drawCarton(420, 250, 140, 95, 85),
  drawCarton(285, 232, 130, 103, 90),
  drawCarton(350, 150, 125, 82, 70),
  drawPlant(225, 376, 0.75, palette.accent),
  drawTableLamp(550, 254, palette.dark),
  drawContactShadow(700, 520, 60),
  drawPipe("M682 400v-44h36v44", IRON, 6),
  drawPanel(655, 395, 92, 124, palette.dark, 14),
  repeatShape(3, (rib) => drawStroke(`M${678 + rib * 23} 412v90`, "#ffffff40", 4)),
];

const drawGardenBeds: Scene = (palette) => [
  drawGarden(345),
  drawFence(lightenColor(palette.wall, 0.4)),
  drawTree(560, 360, 1.2, LEAF, RED),
  drawPath("M170 362h460l190 238H-20Z", "#5d3d2a"),
  repeatShape(5, (bed) =>
    drawSolid(`M${178 + bed * 90} 364h76L${132 + bed * 164} 600h-132Z`, "#86593a"),
  ),
  repeatInGrid(5, 4, (bed, row) => {
    const progress = (row / 3.4) ** 1.3 + 0.08;
    return drawBush(
      400 + (bed - 2) * (90 + progress * 74),
      366 + progress * 236,
      0.24 + progress * 0.36,
      bed % 2 ? "#6fb84f" : LEAF,
      bed % 2 ? undefined : RED,
    );
  }),
  drawShovel(335, 430),
];

const drawLoadedLorry: Scene = (palette) => [
  drawGarden(400),
  drawRect(0, 440, 800, 160, "#77808a"),
  drawPanel(0, 430, 800, 12, "#d9d4cb", 0),
  repeatShape(5, (dash) => drawRect(20 + dash * 170, 556, 90, 8, WHITE)),
  drawEllipse(410, 502, 360, 30, "url(#contact)"),
  drawCarton(365, 255, 115, 105, 20),
  drawCarton(255, 240, 106, 120, 20),
  drawCarton(140, 270, 112, 90, 20),
  drawCarton(290, 168, 120, 78, 16),
  drawPlant(192, 272, 0.7, palette.accent),
  drawRect(140, 420, 510, 34, IRON, 6),
  repeatShape(3, (board) => drawPanel(125, 350 + board * 26, 372, 24, palette.wood)),
  repeatShape(4, (post) => drawPanel(135 + post * 114, 346, 10, 84, IRON)),
  drawSolid("M505 450V270q0-18 18-18h76q18 0 26 18l34 78q26 8 26 34v68Z", palette.accent),
  drawPath("M525 272h72q8 0 12 9l28 65H525Z", "#c9e9f5"),
  drawStroke("M560 330l28-44", "#ffffffb0", 8),
  drawPipe("M528 368h22M640 446h50", STEEL, 10),
  drawPanel(668, 384, 18, 26, "#fff0b8", 6),
  repeatShape(
    2,
    (wheel) =>
      drawDisc(230 + wheel * 355, 456, 46, IRON) +
      drawDisc(230 + wheel * 355, 456, 24, STEEL) +
      drawCircle(230 + wheel * 355, 456, 8, IRON),
  ),
];

const drawClearedYard: Scene = (palette) => [
  drawGarden(345),
  drawFence(palette.wood),
  drawTree(215, 400, 1.4, "#e9a233"),
  drawPlane(-20, FLOOR_Y, -60, 900, 440, "#ddd2bf"),
  repeatShape(3, (sack) =>
    placeShapes(
      490 + sack * 72,
      440 + (sack % 2) * 22,
      1,
      drawContactShadow(0, 0, 50),
      drawSolid(
        "M-38 0c-20-40-2-84 30-100l-12-20h40l-12 20C40-84 58-40 38 0Z",
        sack % 2 ? palette.dark : "#e6d5ae",
      ),
      drawStroke("M-10-100h20", RED, 5),
    ),
  ),
  drawWheelbarrow(350, 505, palette.dark, "#e58a2b"),
  drawPipe("M165 470l-34-210", "#c9935a", 8),
  repeatShape(9, (tine) => drawStroke(`M164 462L${128 + tine * 11} ${524 - tine * 1.5}`, RED, 3.5)),
  repeatShape(7, (leaf) =>
    transformShapes(
      `translate(${110 + leaf * 87} ${535 + ((leaf * 23) % 40)}) rotate(${leaf * 50})`,
      drawEllipse(0, 0, 10, 5, "#e58a2b"),
    ),
  ),
];

export const DAY_LABORER_SCENES = [
  drawMovingBoxes,
  drawGardenBeds,
  drawLoadedLorry,
  drawClearedYard,
];
