import { drawGarden, drawMasonry, drawRoom } from "../backdrops.ts";
import { drawBed, drawDoor, drawNightstand, drawRug, drawSofa } from "../furniture.ts";
import { BLOSSOM, LEAF, lightenColor, mixColors, WHITE, type Scene } from "../palettes.ts";
import { drawFurniture, drawPlane, FLOOR_Y, moveForward } from "../perspective.ts";
import { drawBush, drawStar, drawSuzani, drawWindow } from "../props.ts";
import {
  castShadow,
  drawCircle,
  drawContactShadow,
  drawCylinder,
  drawDisc,
  drawEllipse,
  drawPanel,
  drawPath,
  drawPipe,
  drawRect,
  drawStroke,
  mirrorShapes,
  placeShapes,
  repeatInGrid,
  repeatRadially,
  repeatShape,
  transformShapes,
} from "../shapes.ts";
import { drawLadder, drawPaintCan, drawRoller } from "../tools.ts";

const drawAccentWall: Scene = (palette) => [
  drawRoom(
    { ...palette, wall: "#f3ede2" },
    drawRect(0, 0, 520, 460, palette.dark),
    repeatShape(4, (stroke) =>
      drawRect(500, 20 + stroke * 105, 130 - stroke * 28, 112, palette.dark, 12),
    ),
    drawPath("M190 460V230a140 140 0 0 1 280 0v230Z", palette.accent),
  ),
  drawSuzani(330, 215, 0.85, palette),
  drawPlane(430, FLOOR_Y, 40, 320, 230, "#f1ede4"),
  placeShapes(60, 100, 0.8, drawSofa(330, "#efe6d6", palette.dark)),
  drawRoller(545, 440, lightenColor(palette.dark, 0.2)),
  drawLadder(700, 510),
  drawPaintCan(540, 520, 1.05, palette.dark),
  drawPaintCan(620, 545, 0.85, palette.accent),
];

const drawMural: Scene = (palette) => [
  drawRoom(
    { ...palette, wall: lightenColor(palette.wall, 0.45) },
    drawCircle(540, 150, 58, palette.accent),
    drawPath(
      "M-20 460L190 150l130 180 110-130 210 260Z",
      mixColors(palette.wall, palette.dark, 0.35),
    ),
    drawPath("M190 150l52 72-30-10-22 24-20-24-28 8ZM430 200l46 57-28-6-18 18-16-18-26 1Z", WHITE),
    drawPath("M220 460l150-170 90 95 170-155 190 230Z", palette.dark),
    repeatShape(9, (star) => drawStar(60 + star * 88, 50 + ((star * 37) % 70), 9, WHITE)),
  ),
  drawRug(220, 360, palette),
  moveForward(
    70,
    drawContactShadow(300, 460, 130),
    drawPanel(185, 392, 230, 30, palette.accent, 10),
    castShadow(
      repeatShape(10, (bar) => drawPipe(`M${198 + bar * 23} 335v92`, WHITE, 7)),
      drawPipe("M178 460V318M424 460V318M178 335h246M178 428h246", WHITE, 11),
    ),
  ),
  drawRoller(600, 480, palette.accent),
  drawPaintCan(535, 525, 1, palette.dark),
  drawPaintCan(660, 540, 0.85, palette.accent),
];

const drawHouseFront: Scene = (palette) => [
  drawGarden(420),
  drawPlane(335, FLOOR_Y, 0, 120, 380, "#e2d6c0"),
  drawFurniture(160, 215, 470, 20, mixColors(palette.wall, palette.accent, 0.12)),
  drawPath("M170 216L402 92l232 124Z", lightenColor(palette.wall, 0.45)),
  castShadow(
    drawPipe("M135 226L402 84l267 142", palette.dark, 22),
    drawPanel(158, 214, 480, 10, WHITE),
  ),
  drawDisc(402, 165, 27, WHITE),
  drawStar(402, 165, 19, palette.dark),
  mirrorShapes(
    400,
    drawWindow(218, 275, 70, 100),
    drawPanel(184, 265, 22, 118, palette.accent),
    drawPanel(300, 265, 22, 118, palette.accent),
  ),
  drawMasonry(158, 432, 480, 34, 17, "#a89a8a"),
  placeShapes(160, 188, 0.6, drawDoor(325, 150, palette.dark)),
  drawBush(190, 500, 0.8, LEAF, BLOSSOM),
  drawLadder(650, 510),
  drawPaintCan(560, 530, 0.85, palette.wall),
];

const drawWallpaper: Scene = (palette) => [
  drawRoom(
    { ...palette, wall: palette.dark },
    repeatInGrid(11, 6, (column, row) =>
      placeShapes(
        column * 84 - (row % 2) * 42,
        30 + row * 76,
        1,
        drawStroke("M0-50L42-24v48L0 50-42 24v-48Z", `${palette.wall}60`, 2),
        repeatRadially(6, () =>
          drawEllipse(0, -14, 7, 11, row % 2 ? palette.accent : palette.wall),
        ),
        drawCircle(0, 0, 6, WHITE),
      ),
    ),
  ),
  drawBed(215, { ...palette, dark: "#efe6d6" }),
  drawNightstand(80, palette),
  drawContactShadow(690, 520, 60),
  repeatShape(2, (roll) =>
    transformShapes(
      `translate(${660 + roll * 44} 520) rotate(${roll * 7 - 4})`,
      drawCylinder(-17, -200, 34, 200, palette.wall, 6),
      repeatShape(5, (motif) => drawStar(0, -172 + motif * 36, 10, palette.accent)),
      drawEllipse(0, -199, 17, 6, WHITE),
    ),
  ),
];

export const PAINTER_SCENES = [drawAccentWall, drawMural, drawHouseFront, drawWallpaper];
