import { drawKitchenRoom, drawRoom, drawSky, drawTiledRoom } from "../backdrops.ts";
import { drawBooks, drawCabinet, drawShelf } from "../furniture.ts";
import { COBALT, darkenColor, IRON, RED, STEEL, WHITE, type Scene } from "../palettes.ts";
import { drawFurniture, drawPlane } from "../perspective.ts";
import { drawBottles, drawBush, drawPlant, drawTeapot } from "../props.ts";
import {
  castShadow,
  clipShapes,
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
  placeShapes,
  repeatShape,
  transformShapes,
} from "../shapes.ts";
import { drawToolbox } from "../tools.ts";

function drawDisplay(x: number, y: number): string {
  return (
    drawRect(x, y, 62, 24, "#1d2a36", 4) +
    repeatShape(4, (light) =>
      drawCircle(x + 13 + light * 12, y + 12, 3.5, light < 3 ? "#6fe3ff" : "#45c07a"),
    )
  );
}

const drawWashingMachine: Scene = (palette) => [
  drawTiledRoom(palette),
  drawShelf(250, 110, 270, palette.wood),
  drawBottles(300, 108, palette),
  repeatShape(3, (towel) =>
    drawPanel(400, 92 - towel * 16, 90, 15, towel % 2 ? WHITE : palette.accent, 7),
  ),
  drawFurniture(
    268,
    175,
    240,
    100,
    WHITE,
    drawStroke("M270 232h236M270 438h236", "#cdd4d9", 2),
    drawPanel(280, 188, 64, 32, "#eef1f2"),
    drawDisc(388, 204, 17, STEEL),
    drawDisplay(430, 192),
    drawDisc(388, 334, 90, STEEL),
    drawDisc(388, 334, 76, IRON),
    drawCircle(388, 334, 64, "#28598a"),
    drawEllipse(368, 348, 32, 22, palette.accent),
    drawEllipse(410, 356, 28, 20, WHITE),
    drawPath("M324 338q32-18 64 0t64 0a64 62 0 0 1-128 0Z", "#6cc8f5a0"),
    drawStroke("M342 312a52 52 0 0 1 40-30", "#ffffffb0", 7),
  ),
  drawContactShadow(160, 505, 66),
  drawBush(160, 440, 0.62, palette.accent),
  drawSolid("M102 410h116l-12 96h-92Z", "#d9b47c"),
  repeatShape(5, (band) =>
    drawStroke(`M${106 + band * 2} ${424 + band * 17}h${108 - band * 4}`, "#a87f4a", 3),
  ),
  drawToolbox(650, 535, RED),
];

const drawFridge: Scene = (palette) => [
  drawKitchenRoom(palette),
  drawCabinet(540, 312, 290, palette.dark, palette.wood),
  drawTeapot(680, 319, 0.9),
  drawCabinet(-40, 312, 280, palette.dark, palette.wood),
  drawPlant(120, 319, 0.7, palette.accent),
  drawFurniture(
    275,
    80,
    220,
    100,
    "#c5ced5",
    drawCylinder(277, 82, 107, 244, "#dde4e9", 7),
    drawCylinder(387, 82, 107, 244, "#dde4e9", 7),
    drawPanel(277, 331, 217, 122, "#d5dde3", 7),
    drawPipe("M373 170v120M398 170v120M320 352h130", "#77848f", 8),
    drawPanel(294, 180, 62, 92, IRON, 6),
    drawDisplay(294, 182),
    drawCylinder(315, 236, 20, 30, "#9fdcf5"),
    transformShapes(
      "rotate(6 445 150)",
      drawPanel(422, 125, 46, 54, "#fff3b8"),
      drawDisc(445, 127, 6, RED),
    ),
    drawDisc(452, 220, 10, palette.accent),
  ),
  drawToolbox(620, 555, RED),
];

const drawCooker: Scene = (palette) => [
  drawTiledRoom(palette),
  castShadow(drawSolid("M350-10h90v70l85 56v20H265v-20l85-56Z", STEEL)),
  drawPath("M280 136h230l40 130H240Z", "url(#beam)"),
  drawCabinet(512, 275, 290, palette.dark, palette.wood),
  drawCabinet(-30, 275, 290, palette.dark, palette.wood),
  drawFurniture(
    268,
    272,
    236,
    104,
    "#e6eaec",
    repeatShape(4, (knob) => drawDisc(292 + knob * 34 + (knob > 1 ? 86 : 0), 293, 10, IRON)),
    drawDisplay(355, 281),
    drawPanel(278, 316, 216, 132, IRON, 7),
    drawRect(298, 348, 176, 84, "#c9671f", 8),
    drawEllipse(386, 390, 110, 62, "url(#glow)"),
    drawEllipse(386, 402, 52, 15, "#a85a1e"),
    drawEllipse(386, 398, 50, 13, "#eab160"),
    drawEllipse(386, 398, 24, 6, "#c98236"),
    drawStroke("M302 417h168", "#6b3a17", 3),
    drawPipe("M296 332h180", STEEL, 9),
  ),
  drawPlane(278, 272, 10, 216, 84, IRON),
  drawSolid("M318 222h100q0 54-50 54t-50-54Z", palette.accent),
  drawSolid("M312 223q56-36 112 0Z", darkenColor(palette.accent, 0.15)),
  drawDisc(368, 202, 7, IRON),
  drawTeapot(600, 280, 0.95),
  drawPlant(150, 280, 0.65, WHITE),
];

const drawTelevision: Scene = (palette) => [
  drawRoom(
    palette,
    repeatShape(26, (slat) => drawPanel(140 + slat * 20, 0, 16, 450, palette.wood)),
  ),
  castShadow(drawPanel(190, 90, 420, 246, IRON, 7)),
  clipShapes(
    198,
    98,
    404,
    228,
    placeShapes(198, 98, 0.56, drawSky()),
    drawSolid("M352 236c-14-40 22-58 48-82 26 24 62 42 48 82Z", "#1fb0b8"),
    drawCylinder(352, 232, 96, 22, COBALT, 0),
    drawPanel(310, 252, 180, 80, "#e0b57c"),
    repeatShape(3, (arch) =>
      drawPath(`M${326 + arch * 54} 330v-38q0-16 20-26 20 10 20 26v38Z`, COBALT),
    ),
    mirrorShapes(
      400,
      drawSolid("M268 330l6-140h16l6 140Z", "#e0b57c"),
      drawSolid("M270 190q12-28 24 0Z", "#1fb0b8"),
    ),
    drawPath("M198 98h170L250 326h-52Z", "#ffffff20"),
  ),
  drawCabinet(180, 372, 400, palette.dark, WHITE),
  drawPanel(310, 360, 170, 18, IRON, 8),
  drawBooks(205, 380, 3, palette),
  drawPlant(85, 510, 1.35, WHITE),
  drawToolbox(690, 550, RED),
];

export const APPLIANCE_SCENES = [drawWashingMachine, drawFridge, drawCooker, drawTelevision];
