import { getCyclicItem } from "../../collections.ts";
import { drawRoom, drawWall } from "../backdrops.ts";
import { drawDiningSet, drawRug, drawSofa, drawTableLamp } from "../furniture.ts";
import {
  BLUE,
  BRASS,
  darkenColor,
  IRON,
  RED,
  STEEL,
  WHITE,
  YELLOW,
  type Scene,
} from "../palettes.ts";
import { drawBox } from "../perspective.ts";
import { drawPlant } from "../props.ts";
import {
  castShadow,
  drawCircle,
  drawCylinder,
  drawDisc,
  drawEllipse,
  drawPanel,
  drawPath,
  drawPipe,
  drawRect,
  drawSolid,
  drawStroke,
  joinShapes,
  mirrorShapes,
  placeShapes,
  repeatInGrid,
  repeatShape,
} from "../shapes.ts";
import { drawLadder, drawToolbox } from "../tools.ts";

function drawBreaker(x: number, y: number, color: string): string {
  return joinShapes(
    drawPanel(x, y, 31, 78, WHITE),
    drawCircle(x + 15, y + 9, 4, "#7c8790"),
    drawRect(x + 3, y + 19, 25, 5, RED),
    drawRect(x + 7, y + 32, 17, 30, "#c7ced3", 2),
    drawPanel(x + 5, y + 33, 21, 14, color),
  );
}

function drawSocket(x: number, y: number): string {
  return joinShapes(
    drawCircle(x, y, 45, "#c3c8cb"),
    drawCircle(x + 3, y + 4, 41, "#eceeec"),
    mirrorShapes(x, drawCircle(x - 18, y, 7, IRON)),
    drawStroke(`M${x} ${y - 43}v7m0 72v7`, BRASS, 8),
  );
}

const drawDistributionBoard: Scene = (palette) => [
  drawRoom(palette),
  castShadow(
    repeatShape(4, (conduit) => drawPipe(`M${330 + conduit * 50} -10v110`, STEEL, 16)),
    drawPanel(240, 85, 340, 335, "#e6eaec", 10),
    drawPath("M240 90L140 60v395l100-40Z", "#f4f6f6"),
  ),
  drawPath("M190 190l34 62-68 4Z", YELLOW),
  drawPath("M193 208l-13 24h9l-3 17 14-24h-9Z", IRON),
  drawRect(256, 101, 308, 303, darkenColor(palette.dark, 0.4), 5),
  repeatInGrid(8, 2, (column, row) =>
    drawPipe(
      `M${291 + column * 34} ${165 + row * 125}v${-14 - (column % 4) * 8}q0-8-8-8H268`,
      getCyclicItem([RED, BLUE, "#f2c230", "#45b06a"], column),
      5,
    ),
  ),
  repeatInGrid(8, 2, (column, row) =>
    drawBreaker(276 + column * 34, 160 + row * 128, column < 2 ? RED : BLUE),
  ),
  drawPanel(276, 380, 268, 12, BRASS),
  drawRect(256, 101, 308, 30, "url(#shade)"),
  drawPlant(690, 510, 1.35, palette.accent),
  drawToolbox(190, 550, "#f2b632"),
];

const drawPendantLights: Scene = (palette) => [
  drawRoom({ ...palette, wall: palette.dark }),
  drawDiningSet(palette),
  repeatShape(3, (lamp) =>
    placeShapes(
      250 + lamp * 150,
      lamp === 1 ? 205 : 175,
      1,
      drawPath("M-52 0h104l70 220h-244Z", "url(#beam)"),
      drawCircle(0, 6, 125, "url(#glow)"),
      drawStroke("M0-210v150", IRON, 3),
      drawCylinder(-9, -76, 18, 24, BRASS),
      drawSolid("M-56 0a56 58 0 0 1 112 0Z", lamp === 1 ? WHITE : palette.accent),
      drawEllipse(0, 0, 56, 8, "#ffe9a6"),
      drawCircle(0, 5, 15, "#fffdf0"),
    ),
  ),
  drawPlant(90, 510, 1.3, WHITE),
];

const drawSockets: Scene = (palette) => [
  drawWall(
    palette.wall,
    repeatShape(7, (slat) => drawPanel(slat * 20, 0, 15, 600, palette.wood)),
  ),
  castShadow(drawPanel(180, 165, 440, 160, palette.dark, 18)),
  repeatShape(3, (module) => drawPanel(196 + module * 138, 180, 132, 130, WHITE, 10)),
  repeatShape(
    2,
    (rocker) =>
      drawPanel(210 + rocker * 53, 194, 50, 102, "#ffffff", 5) +
      drawRect(227 + rocker * 53, 276, 16, 5, "#f59a2f", 2),
  ),
  drawSocket(400, 245),
  drawSocket(538, 245),
  castShadow(
    drawPipe("M538 270c0 150 70 200 170 205", palette.accent, 10),
    drawDisc(538, 245, 36, palette.accent),
    drawCylinder(526, 240, 24, 56, palette.accent, 9),
  ),
  drawBox(-20, 450, 840, 40, 300, palette.wood),
  placeShapes(725, 490, 2.3, drawTableLamp(0, 0, palette.dark)),
  castShadow(
    drawPipe("M300 500l150-18", STEEL, 7),
    drawPipe("M215 510l92-11", RED, 24),
    drawPipe("M235 508l40-5", YELLOW, 25),
  ),
  drawPlant(95, 495, 1.45, WHITE),
];

const drawChandelier: Scene = (palette) => [
  drawRoom(
    { ...palette, wall: darkenColor(palette.dark, 0.1) },
    repeatShape(4, (panel) => drawStroke(`M${30 + panel * 195} 70h155v330h-155Z`, "#ffffff28", 4)),
  ),
  drawPanel(0, 0, 800, 26, WHITE, 0),
  drawCircle(400, 190, 300, "url(#glow)"),
  mirrorShapes(
    400,
    repeatShape(3, (arm) => {
      const [x, y] = [235 + arm * 58, 170 + arm * 14];
      return joinShapes(
        drawPipe(`M400 220C370 290 ${x} 290 ${x} ${y + 10}`, BRASS, 7),
        drawCircle(x, y - 24, 52, "url(#glow)"),
        drawSolid(`M${x - 14} ${y - 42}h28l9 42h-46Z`, "#fff6d6"),
        drawEllipse(x, y + 12, 17, 5, BRASS),
        drawPath(`M${x + 14} ${y + 78}l7 14-7 18-7-18Z`, "#e9f8ff"),
      );
    }),
  ),
  drawPipe("M400 26v220", BRASS, 8),
  drawSolid("M366 26h68q-34 40-68 0ZM400 180q44 50 0 96-44-46 0-96Z", BRASS),
  drawRug(190, 400, palette),
  drawSofa(390, palette.wall, palette.accent),
  drawLadder(700, 530),
];

export const ELECTRICIAN_SCENES = [
  drawDistributionBoard,
  drawPendantLights,
  drawSockets,
  drawChandelier,
];
