import { drawGarden, drawMasonry, drawTiledFloor, drawWall } from "../backdrops.ts";
import { drawDoor } from "../furniture.ts";
import {
  BLOSSOM,
  BRICK,
  darkenColor,
  IRON,
  LEAF,
  lightenColor,
  mixColors,
  RED,
  STEEL,
  varyColor,
  WHITE,
  YELLOW,
  type Scene,
} from "../palettes.ts";
import { drawFurniture, moveForward } from "../perspective.ts";
import { drawBush, drawLantern, drawStar, drawWindow } from "../props.ts";
import {
  castShadow,
  drawCircle,
  drawContactShadow,
  drawPanel,
  drawPath,
  drawPipe,
  drawRect,
  drawSolid,
  joinShapes,
  mirrorShapes,
  placeShapes,
  repeatInGrid,
  repeatShape,
} from "../shapes.ts";
import { drawLadder, drawPaintCan, drawWheelbarrow } from "../tools.ts";

function drawTrowel(x: number, y: number): string {
  return castShadow(
    placeShapes(
      x,
      y,
      1,
      drawSolid("M-70 0L0-20 12 4Z", STEEL),
      drawPipe("M0-8l10-20h14", IRON, 5),
      drawPipe("M26-28h40", RED, 14),
    ),
  );
}

function drawSpiritLevel(x: number, y: number): string {
  return (
    drawPanel(x, y - 20, 180, 20, YELLOW) +
    repeatShape(3, (vial) => drawRect(x + 18 + vial * 60, y - 15, 24, 10, "#4da85a", 5))
  );
}

const drawBrickWall: Scene = (palette) => {
  const brickColor = mixColors(BRICK, palette.wood, 0.3);
  return [
    drawGarden(400),
    drawTiledFloor("#d6cab8"),
    drawFurniture(
      150,
      215,
      490,
      36,
      brickColor,
      drawMasonry(150, 215, 490, 245, 30, brickColor),
      drawRect(150, 215, 490, 245, "url(#sheen)"),
    ),
    moveForward(36, drawMasonry(150, 155, 262, 60, 30, brickColor), drawSpiritLevel(190, 155)),
    drawTrowel(520, 214),
    drawWheelbarrow(590, 555, palette.dark, "#aaa59c"),
    drawContactShadow(180, 545, 80),
    repeatInGrid(2, 3, (column, row) =>
      drawPanel(
        110 + column * 66 + (row % 2) * 10,
        520 - row * 25,
        63,
        23,
        varyColor(brickColor, column + row * 2),
      ),
    ),
  ];
};

const drawPavedPath: Scene = (palette) => [
  drawGarden(300),
  drawMasonry(0, 215, 800, 88, 22, lightenColor(palette.wall, 0.2)),
  placeShapes(200, 73, 0.5, drawDoor(325, 130, palette.dark)),
  drawPath("M335 303h130l265 297H70Z", "#efe7d8"),
  repeatInGrid(7, 12, (column, row) => {
    const [top, bottom] = [(row / 12) ** 1.6, ((row + 0.88) / 12) ** 1.6];
    const getCorner = (offset: number, progress: number): string =>
      `${400 + (column - 3.5 + offset) * (17 + progress * 70)} ${304 + progress * 300}`;
    const color = Math.abs(column - 3) === 3 - (row % 4) ? BRICK : "#b9b0a4";
    return drawPath(
      `M${getCorner(0.04, top)} ${getCorner(0.96, top)} ${getCorner(0.96, bottom)} ${getCorner(0.04, bottom)}Z`,
      varyColor(color, column + row * 7),
    );
  }),
  mirrorShapes(
    400,
    repeatShape(
      3,
      (bush) =>
        drawContactShadow(270 - bush * 100, 332 + bush * 78, 36 + bush * 22) +
        drawBush(
          270 - bush * 100,
          336 + bush * 80,
          0.5 + bush * 0.28,
          LEAF,
          bush % 2 ? WHITE : BLOSSOM,
        ),
    ),
    drawLantern(322, 210),
  ),
];

const drawPatternedTiles: Scene = (palette) => [
  drawWall("#e9e4da"),
  drawTiledFloor("#ece7de", palette.wall),
  castShadow(drawRect(116, 36, 568, 424, WHITE)),
  repeatInGrid(8, 6, (column, row) => {
    const [x, y] = [155 + column * 70, 74 + row * 70];
    const isDark = (column + row) % 2 === 0;
    return joinShapes(
      drawPanel(x - 33, y - 33, 66, 66, isDark ? palette.dark : "#f7f3ea"),
      drawStar(x, y, 29, isDark ? palette.wall : "#1d9aa5"),
      drawStar(x, y, 18, isDark ? palette.dark : WHITE),
      drawCircle(x, y, 8, palette.accent),
    );
  }),
  drawPaintCan(620, 535, 1.2, "#aaa59c"),
  drawSpiritLevel(140, 530),
  drawTrowel(460, 545),
];

const drawRoof: Scene = (palette) => {
  const roofColor = mixColors(palette.dark, palette.accent, 0.12);
  return [
    drawGarden(470),
    drawPanel(140, 330, 520, 200, palette.wall),
    repeatShape(3, (window) => drawWindow(190 + window * 165, 392, 90, 85)),
    drawRect(140, 345, 520, 60, "url(#shade)"),
    drawMasonry(490, 75, 56, 90, 15, BRICK),
    drawPanel(482, 66, 72, 12, "#e9e0d0"),
    drawPath("M208 135h384l104 212H104Z", darkenColor(roofColor, 0.3)),
    repeatShape(7, (index) => {
      const row = 6 - index;
      const tileWidth = (410 + row * 30) / 15;
      return repeatShape(15, (column) =>
        drawSolid(
          `M${195 - row * 15 + column * tileWidth} ${135 + row * 29}h${tileWidth}v28q${-tileWidth / 2} 16 ${-tileWidth} 0Z`,
          varyColor(lightenColor(roofColor, 0.12), column + row * 15),
        ),
      );
    }),
    drawPipe("M196 135h408M196 135L100 340M604 135l96 205", roofColor, 15),
    drawPipe("M96 350h608M150 352v176", WHITE, 12),
    drawLadder(600, 575),
    drawBush(260, 565, 0.9, LEAF, BLOSSOM),
  ];
};

export const GENERAL_LABORER_SCENES = [drawBrickWall, drawPavedPath, drawPatternedTiles, drawRoof];
