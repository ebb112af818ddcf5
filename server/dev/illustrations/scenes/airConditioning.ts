import { drawFacade, drawMasonry, drawRoom, drawWall } from "../backdrops.ts";
import { drawBed, drawNightstand, drawRug, drawSofa } from "../furniture.ts";
import { BLUE, BRASS, BRICK, LEAF, mixColors, RED, STEEL, WHITE, type Scene } from "../palettes.ts";
import { drawBox } from "../perspective.ts";
import { drawBush, drawCurtain, drawGauge, drawPlant, drawWindow } from "../props.ts";
import {
  castShadow,
  drawCircle,
  drawContactShadow,
  drawCylinder,
  drawDisc,
  drawPanel,
  drawPath,
  drawPipe,
  drawRect,
  drawStroke,
  placeShapes,
  repeatRadially,
  repeatShape,
  transformShapes,
} from "../shapes.ts";
import { drawToolbox } from "../tools.ts";

/** `x` and `y` are the centre of the unit. */
function drawIndoorUnit(x: number, y: number, scale: number): string {
  const snowflake = repeatRadially(6, () => drawStroke("M0 0v-14m-4 2l4 4 4-4", "#ffffff", 2));
  return placeShapes(
    x,
    y,
    scale,
    castShadow(drawPanel(-170, -54, 340, 108, "#ffffff", 20)),
    drawStroke("M-168 18h336M-146-42h292", "#d3dadf", 2),
    drawRect(-148, 28, 296, 17, "#33414d", 7),
    drawPath("M-146 38h292l6 13h-304Z", "#e9eef1"),
    drawRect(92, -22, 52, 26, "#1d2a36", 6),
    drawStroke("M104-5v-8M113-3v-12M123-3v-12M132-5v-8", "#6fe3ff", 2.2),
    repeatShape(7, (stream) =>
      drawPath(
        `M${-126 + stream * 40} 58h10q${(stream - 3) * 2} 60 ${(stream - 3) * 16} 112h-16q${(3 - stream) * 12} -52 ${(3 - stream) * 16 + 6} -112Z`,
        "url(#breeze)",
      ),
    ),
    placeShapes(-62, 104, 1, snowflake),
    placeShapes(72, 122, 0.8, snowflake),
  );
}

/** `x` and `y` are the upper left corner of the unit, which is 320 by 220. */
function drawOutdoorUnit(x: number, y: number, accent: string): string {
  return castShadow(
    repeatShape(2, (bracket) => drawBox(x + 40 + bracket * 226, y + 220, 14, 16, 70, "#6b7780")),
    drawBox(
      x,
      y,
      320,
      220,
      64,
      "#f1f1ec",
      drawDisc(x + 116, y + 110, 96, "#c6ccd0"),
      drawCircle(x + 116, y + 110, 89, "#26313b"),
      placeShapes(
        x + 116,
        y + 110,
        1,
        repeatShape(4, (blade) =>
          transformShapes(
            `rotate(${blade * 90 + 20})`,
            drawPath("M0 0C-40-30-34-80 8-80 44-76 30-26 0 0Z", "#66778a"),
          ),
        ),
        repeatShape(5, (ring) =>
          drawStroke(
            `M${-22 - ring * 16} 0a1 1 0 0 1 ${44 + ring * 32} 0a1 1 0 0 1 ${-44 - ring * 32} 0`,
            "#e4e8ea",
            2,
          ),
        ),
        drawStroke("M-89 0H89M0-89V89M-63-63L63 63M63-63L-63 63", "#e4e8ea", 2),
        drawDisc(0, 0, 16, WHITE),
      ),
      drawPanel(x + 240, y + 24, 60, 20, accent),
      repeatShape(8, (vent) => drawRect(x + 240, y + 72 + vent * 16, 60, 5, "#aab3b9", 2)),
    ),
  );
}

const drawLivingRoomUnit: Scene = (palette) => [
  drawRoom({ ...palette, wall: mixColors(palette.wall, palette.dark, 0.25) }),
  drawCurtain(0, -10, 450, WHITE),
  drawIndoorUnit(400, 150, 1.08),
  drawRug(190, 400, palette),
  drawSofa(390, palette.dark, palette.accent),
  drawPlant(700, 510, 1.45, WHITE),
];

const drawMountedOutdoorUnit: Scene = (palette) => [
  drawWall(palette.wall, drawMasonry(0, 0, 800, 600, 34, mixColors(BRICK, palette.wall, 0.35))),
  drawWindow(-40, 70, 170, 270),
  drawPlant(80, 346, 0.7, palette.accent),
  castShadow(
    drawDisc(660, 110, 20, WHITE),
    drawPipe("M560 340h60q40 0 40-40V110", WHITE, 18),
    drawPipe("M560 364h70q54 0 54 60v190", STEEL, 7),
  ),
  drawOutdoorUnit(235, 170, palette.dark),
  drawBush(120, 640, 1.7, LEAF, WHITE),
  drawBush(740, 650, 1.5, LEAF),
];

const drawBedroomUnit: Scene = (palette) => [
  drawRoom(
    { ...palette, wall: mixColors(palette.wall, palette.dark, 0.5) },
    repeatShape(8, (slat) => drawPanel(640 + slat * 20, 0, 15, 450, palette.wood)),
  ),
  drawIndoorUnit(400, 145, 1),
  drawNightstand(100, palette),
  drawBed(240, palette),
];

const drawRefrigerantService: Scene = (palette) => [
  drawFacade(palette.wall),
  drawOutdoorUnit(150, 205, palette.dark),
  castShadow(
    drawPipe("M540 230c0 110-10 160-58 150", BLUE, 7),
    drawPipe("M620 230c0 130-60 200-138 180", RED, 7),
    drawPipe("M580 230c0 70 50 70 40 160", "#f2c230", 7),
    drawPipe("M580 200v-96q14-20 22 2", STEEL, 5),
    drawPanel(522, 196, 116, 36, BRASS, 7),
    drawGauge(538, 166, 39, BLUE),
    drawGauge(622, 166, 39, RED),
  ),
  drawContactShadow(620, 530, 60),
  drawPipe("M590 416v-34h60v34", palette.accent, 9),
  drawCylinder(568, 404, 104, 126, palette.accent, 32),
  drawCylinder(568, 448, 104, 40, WHITE, 0),
  drawCylinder(610, 386, 20, 20, BRASS),
  drawToolbox(170, 560, RED),
];

export const AIR_CONDITIONING_SCENES = [
  drawLivingRoomUnit,
  drawMountedOutdoorUnit,
  drawBedroomUnit,
  drawRefrigerantService,
];
