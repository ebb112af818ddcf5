import {
  darkenColor,
  LEAF,
  lightenColor,
  mixColors,
  varyColor,
  WHITE,
  type Palette,
} from "./palettes.ts";
import { drawPlane, FLOOR_Y } from "./perspective.ts";
import { drawTree } from "./props.ts";
import {
  blurShapes,
  clipShapes,
  drawCircle,
  drawPanel,
  drawPath,
  drawRect,
  drawStroke,
  joinShapes,
  placeShapes,
  repeatInGrid,
  repeatShape,
} from "./shapes.ts";

const SUNLIGHT = "#fff6d8";

function drawSunlight(): string {
  return blurShapes(
    repeatInGrid(2, 2, (column, row) =>
      drawPath(
        `M${20 + column * 125} ${20 + row * 165 + column * 52}l108 45v148l-108-45Z`,
        `${SUNLIGHT}48`,
      ),
    ),
  );
}

function drawWoodFloor(color: string): string {
  return joinShapes(
    drawRect(0, FLOOR_Y, 800, 140, darkenColor(color, 0.3)),
    repeatInGrid(19, 3, (column, row) => {
      const depth = Math.max(0, row * 190 - (column % 3) * 60);
      const length = (row + 1) * 190 - (column % 3) * 60 - depth - 2;
      return drawPlane(
        column * 44 - 10,
        FLOOR_Y,
        depth,
        43,
        length,
        varyColor(color, column * 3 + row),
      );
    }),
    drawRect(0, FLOOR_Y, 800, 50, "url(#shade)"),
  );
}

export function drawTiledFloor(color: string, otherColor = color): string {
  return joinShapes(
    drawRect(0, FLOOR_Y, 800, 140, darkenColor(color, 0.2)),
    repeatInGrid(12, 6, (column, row) =>
      drawPlane(
        column * 70 - 10,
        FLOOR_Y,
        row * 64,
        68,
        61,
        varyColor((column + row) % 2 ? color : otherColor, column + row * 12),
      ),
    ),
    drawRect(0, FLOOR_Y, 800, 50, "url(#shade)"),
  );
}

export function drawWall(color: string, ...decorations: string[]): string {
  return joinShapes(
    drawRect(0, 0, 800, 600, color),
    ...decorations,
    drawSunlight(),
    drawRect(0, 0, 800, 600, "url(#sheen)"),
  );
}

export function drawRoom({ wall, wood }: Palette, ...decorations: string[]): string {
  return (
    drawWall(wall, ...decorations) +
    drawWoodFloor(wood) +
    drawPanel(0, FLOOR_Y - 20, 800, 20, WHITE, 0)
  );
}

/** Bricks or tiles in a running bond, `rowHeight` high and twice as wide. */
export function drawMasonry(
  x: number,
  y: number,
  width: number,
  height: number,
  rowHeight: number,
  color: string,
): string {
  return clipShapes(
    x,
    y,
    width,
    height,
    drawRect(x, y, width, height, mixColors(color, "#f4eee2", 0.7)),
    repeatInGrid(
      Math.ceil(width / rowHeight / 2.2) + 1,
      Math.ceil(height / rowHeight),
      (column, row) =>
        drawRect(
          x + (column - (row % 2) / 2) * rowHeight * 2.2,
          y + row * rowHeight,
          rowHeight * 2.2 - 3,
          rowHeight - 3,
          varyColor(color, column + row * 17),
          2,
        ),
    ),
  );
}

export function drawKitchenRoom(palette: Palette): string {
  return drawRoom(palette, drawMasonry(0, 180, 800, 150, 22, "#f3efe6"));
}

export function drawTiledRoom({ wall, dark }: Palette): string {
  return (
    drawWall(wall, drawMasonry(0, 0, 800, FLOOR_Y, 36, wall)) +
    drawTiledFloor("#ece7de", lightenColor(dark, 0.35))
  );
}

export function drawSky(): string {
  const cloud = drawPath("M0 0a22 22 0 0 1 26-26a32 32 0 0 1 60-6a24 24 0 0 1 36 32Z", "#ffffffd8");
  return joinShapes(
    drawRect(0, 0, 800, 420, "url(#sky)"),
    drawCircle(110, 70, 190, "url(#glow)"),
    placeShapes(560, 90, 1.1, cloud),
    placeShapes(230, 70, 0.7, cloud),
    drawPath("M0 270l90-70 70 45 110-80 120 95 90-55 80 40 120-85 120 100v170H0Z", "#9dbfdc"),
    drawPath(
      "M228 196l42-31 44 35-28-8-16 14-18-16ZM638 190l42-30 42 35-26-7-18 12-16-14Z",
      "#f3f8fc",
    ),
    drawPath("M0 320q140-70 300-15t500-25v320H0Z", "#8fbf8a"),
  );
}

/** A lawn that starts at `horizonY`, with trees behind it. */
export function drawGarden(horizonY: number): string {
  return joinShapes(
    drawSky(),
    drawTree(70, horizonY, 1.15, LEAF),
    drawTree(735, horizonY, 1.3, "#5aa552"),
    drawRect(0, horizonY, 800, 600, "#84b95c"),
    drawRect(0, horizonY, 800, 80, "url(#shade)"),
    repeatShape(46, (index) =>
      drawStroke(
        `M${(index * 173) % 800} ${horizonY + 20 + ((index * 67) % (590 - horizonY))}l-4-9m7 9l1-12m3 12l5-8`,
        "#5f9c48",
        2,
      ),
    ),
  );
}

export function drawFacade(wallColor: string): string {
  return (
    drawPanel(0, 0, 800, 600, wallColor, 0) +
    drawRect(0, 0, 800, 70, "url(#shade)") +
    drawMasonry(0, 400, 800, 60, 20, "#a89a8a") +
    drawTiledFloor("#cfc4b4")
  );
}
