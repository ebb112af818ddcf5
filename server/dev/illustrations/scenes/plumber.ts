import { drawRoom, drawTiledRoom } from "../backdrops.ts";
import { drawRug, drawShelf } from "../furniture.ts";
import { BLUE, BRASS, IRON, RED, STEEL, WHITE, type Scene } from "../palettes.ts";
import { drawBox } from "../perspective.ts";
import { drawBottles, drawCurtain, drawGauge, drawPlant, drawWindow } from "../props.ts";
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
  drawSolid,
  drawStroke,
  mirrorShapes,
  repeatInGrid,
  repeatShape,
} from "../shapes.ts";
import { drawToolbox } from "../tools.ts";

function drawValve(x: number, y: number, color: string): string {
  return drawCylinder(x - 12, y - 15, 24, 30, BRASS) + drawPipe(`M${x} ${y}h32`, color, 9);
}

const drawBasin: Scene = (palette) => [
  drawTiledRoom(palette),
  castShadow(drawDisc(400, 110, 92, BRASS)),
  drawDisc(400, 110, 85, "#dcf0f5"),
  drawStroke("M352 120l66-66M372 142l72-72", "#ffffffb0", 9),
  castShadow(drawPipe("M610 190h110", STEEL, 8), drawPanel(628, 184, 76, 150, palette.accent, 7)),
  drawRect(628, 302, 76, 9, WHITE),
  castShadow(
    drawPipe("M392 350v66a24 24 0 0 0 48 0v-18h52", STEEL, 22),
    drawPipe("M300 350v70M340 350v70", STEEL, 8),
    drawDisc(300, 420, 13, RED),
    drawDisc(340, 420, 13, BLUE),
    drawDisc(498, 398, 19, STEEL),
    drawBox(205, 325, 360, 26, 80, palette.wood),
  ),
  castShadow(
    drawPipe("M440 290v-84a30 30 0 0 0-60 0v10", STEEL, 17),
    drawPipe("M444 254l36-16", STEEL, 10),
  ),
  drawContactShadow(400, 332, 95),
  drawSolid("M275 274q10 60 75 60h100q65 0 75-60Z", WHITE),
  drawEllipse(400, 274, 125, 19, "#ffffff"),
  drawEllipse(400, 276, 113, 13, "#b5dbe8"),
  drawPipe("M380 229v46", "#7fd0f5", 9),
  drawBottles(245, 331, palette),
  drawPlant(110, 520, 1.3, palette.dark),
];

const drawWaterHeater: Scene = (palette) => [
  drawTiledRoom(palette),
  castShadow(
    drawPipe("M362 320v70q0 20-20 20H-10", "#d98a54", 15),
    drawPipe("M438 320v70q0 20 20 20h352", WHITE, 15),
    drawCylinder(295, 70, 210, 262, WHITE, 56),
    drawPipe("M590 410V290", WHITE, 12),
    drawGauge(590, 270, 36, STEEL),
    drawCylinder(186, 410, 46, 74, BLUE, 16),
    drawCylinder(180, 396, 58, 26, IRON),
  ),
  drawCylinder(295, 262, 210, 18, palette.dark, 0),
  drawGauge(396, 165, 36, palette.dark),
  drawCircle(382, 228, 6, RED),
  drawCircle(408, 228, 6, "#45c07a"),
  drawValve(362, 362, RED),
  drawValve(438, 362, BLUE),
  drawShelf(90, 230, 130, palette.wood),
  drawBottles(150, 231, palette),
  drawToolbox(600, 540, RED),
];

const drawBath: Scene = (palette) => [
  drawTiledRoom(palette),
  drawWindow(120, 90, 130, 150),
  castShadow(
    drawPipe("M540 310V110q0-36-40-36h-50q-20 0-20 24", BRASS, 12),
    drawPipe("M505 282h70", BRASS, 16),
    drawSolid("M378 120q52-48 104 0Z", BRASS),
  ),
  repeatShape(9, (jet) =>
    drawPath(`M${386 + jet * 11} 123h3l${(jet - 4) * 9} 230h-4Z`, "url(#breeze)"),
  ),
  drawContactShadow(400, 508, 230),
  mirrorShapes(400, drawSolid("M250 470h44l-26 38h-26Z", BRASS)),
  drawSolid("M170 345q6 140 110 140h240q104 0 110-140Z", palette.dark),
  drawEllipse(400, 345, 244, 27, WHITE),
  drawEllipse(400, 345, 222, 17, "#a5dcef"),
  repeatShape(11, (bubble) =>
    drawDisc(330 + bubble * 19, 340 - ((bubble * 7) % 13), 10 + ((bubble * 5) % 8), "#ffffff"),
  ),
  drawPanel(236, 352, 72, 92, palette.accent, 7),
  drawRect(236, 420, 72, 8, WHITE),
  drawPlant(715, 520, 1.25, WHITE),
];

const drawRadiator: Scene = (palette) => [
  drawRoom(palette),
  drawWindow(240, -10, 320, 180),
  drawPlant(500, 175, 0.6, palette.accent),
  drawCurtain(70, -10, 440, palette.dark),
  drawCurtain(655, -10, 440, palette.dark),
  castShadow(
    drawPipe("M560 262H204q-14 0-14 14v184M240 392h350q14 0 14 14v54", "#d98a54", 14),
    drawRect(240, 250, 320, 156, "#8d98a0"),
    repeatShape(10, (section) => drawCylinder(236 + section * 33, 232, 29, 190, WHITE, 12)),
  ),
  repeatInGrid(10, 2, (section, vent) =>
    drawRect(242 + section * 33, 248 + vent * 12, 17, 5, "#8d98a0", 2),
  ),
  drawCylinder(198, 228, 26, 44, WHITE, 7),
  drawRect(198, 240, 26, 6, RED),
  drawValve(604, 425, BLUE),
  drawRug(200, 360, palette),
  drawToolbox(640, 550, RED),
];

export const PLUMBER_SCENES = [drawBasin, drawWaterHeater, drawBath, drawRadiator];
