import { getCyclicItem } from "../collections.ts";
import { BRASS, darkenColor, IRON, lightenColor, RED, WHITE, type Palette } from "./palettes.ts";
import { drawBox, drawFurniture, drawPlane, FLOOR_Y, moveForward } from "./perspective.ts";
import { drawStar, drawTeapot } from "./props.ts";
import {
  castShadow,
  drawCircle,
  drawContactShadow,
  drawCylinder,
  drawDisc,
  drawPanel,
  drawPipe,
  drawRect,
  drawSolid,
  joinShapes,
  mirrorShapes,
  placeShapes,
  repeatInGrid,
  repeatShape,
  transformShapes,
} from "./shapes.ts";

export function drawRug(x: number, width: number, { accent, dark }: Palette): string {
  return joinShapes(
    drawPlane(x, FLOOR_Y, 130, width, 170, dark),
    drawPlane(x + 12, FLOOR_Y, 142, width - 24, 148, "#f3e7d0"),
    repeatShape(Math.floor(width / 40) - 1, (stripe) =>
      drawPlane(x + 28 + stripe * 40, FLOOR_Y, 156, 22, 120, stripe % 2 ? accent : dark),
    ),
  );
}

/** `x` is the middle of the sofa. */
export function drawSofa(x: number, color: string, cushionColor: string): string {
  return moveForward(
    70,
    placeShapes(
      x,
      FLOOR_Y,
      1,
      drawContactShadow(0, 0, 190),
      castShadow(
        mirrorShapes(0, drawRect(-160, -22, 12, 22, "#6b452b", 3)),
        drawRect(-165, -150, 330, 125, darkenColor(color, 0.2), 24),
      ),
      repeatShape(2, (seat) => drawPanel(-150 + seat * 151, -158, 149, 88, color, 20)),
      mirrorShapes(
        0,
        transformShapes(
          "rotate(-12 -105 -105)",
          drawPanel(-136, -140, 66, 66, cushionColor, 14),
          drawStar(-103, -107, 17, "#ffffff90"),
        ),
      ),
      drawPanel(-165, -50, 330, 30, darkenColor(color, 0.12), 8),
      repeatShape(2, (seat) =>
        drawPanel(-150 + seat * 151, -80, 149, 36, lightenColor(color, 0.14), 14),
      ),
      repeatShape(2, (arm) => drawCylinder(-186 + arm * 332, -108, 40, 88, color, 18)),
    ),
  );
}

export function drawBed(x: number, { accent, dark }: Palette): string {
  return joinShapes(
    castShadow(
      repeatShape(6, (section) => drawCylinder(x - 6 + section * 52, 296, 52, 130, dark, 14)),
    ),
    drawFurniture(x, 400, 300, 230, WHITE),
    moveForward(
      20,
      repeatShape(2, (pillow) => drawPanel(x + 20 + pillow * 136, 350, 124, 54, WHITE, 20)),
    ),
    drawPlane(x - 4, 398, 70, 308, 164, lightenColor(accent, 0.15)),
    drawPlane(x - 4, 398, 70, 308, 34, lightenColor(accent, 0.7)),
    moveForward(
      232,
      drawPanel(x - 4, 398, 308, 46, accent, 5),
      repeatShape(8, (star) => drawStar(x + 20 + star * 37, 421, 10, "#ffffff80")),
    ),
  );
}

export function drawTableLamp(x: number, y: number, color: string): string {
  return placeShapes(
    x,
    y,
    1,
    drawCircle(0, -70, 110, "url(#glow)"),
    drawSolid("M-11 0c-18-18-4-34 7-42v-10h8v10C15-34 29-18 11 0Z", color),
    drawSolid("M-22-98h44l14 48h-72Z", "#fff0c2"),
  );
}

export function drawCabinetDoors(
  x: number,
  y: number,
  width: number,
  height: number,
  doorCount: number,
  color: string,
): string {
  const doorWidth = width / doorCount;
  const handleY = y < 200 ? y + height - 42 : y + 20;
  return repeatShape(doorCount, (door) => {
    const doorX = x + door * doorWidth;
    return joinShapes(
      drawPanel(doorX + 3, y + 4, doorWidth - 6, height - 10, color),
      drawRect(doorX + 16, y + 17, doorWidth - 32, height - 36, darkenColor(color, 0.12), 2),
      drawRect(doorX + 18, y + 20, doorWidth - 34, height - 39, color, 2),
      drawPipe(`M${door % 2 ? doorX + 10 : doorX + doorWidth - 10} ${handleY}v22`, BRASS, 5),
    );
  });
}

/** A floor cabinet with a worktop at the height `y`. */
export function drawCabinet(
  x: number,
  y: number,
  width: number,
  color: string,
  topColor: string,
): string {
  const doors = drawCabinetDoors(x, y + 10, width, FLOOR_Y - y - 14, Math.round(width / 95), color);
  return (
    drawFurniture(x, y + 10, width, 90, darkenColor(color, 0.12), doors) +
    drawBox(x - 4, y, width + 8, 12, 96, topColor)
  );
}

export function drawNightstand(x: number, { accent, wood }: Palette): string {
  return drawCabinet(x, 372, 95, WHITE, wood) + drawTableLamp(x + 42, 380, accent);
}

export function drawShelf(x: number, y: number, width: number, color: string): string {
  return drawRect(x + 6, y + 10, width, 26, "url(#shade)") + drawBox(x, y, width, 10, 24, color);
}

export function drawBooks(
  x: number,
  y: number,
  count: number,
  { accent, dark, wall }: Palette,
): string {
  const colors = [accent, dark, WHITE, RED, wall];
  return repeatShape(count, (book) => {
    const height = 42 + ((book * 7 + x) % 18);
    return (
      drawCylinder(x + book * 14, y - height, 13, height, getCyclicItem(colors, book * 3 + y), 2) +
      drawRect(x + book * 14 + 2, y - height + 8, 9, 3, BRASS)
    );
  });
}

/** A panelled door that stands on the floor, 150 wide. */
export function drawDoor(x: number, y: number, color: string): string {
  const height = FLOOR_Y - y;
  return joinShapes(
    castShadow(drawPanel(x - 15, y - 15, 180, height + 15, WHITE)),
    drawRect(x - 2, y - 2, 154, height + 2, darkenColor(color, 0.5)),
    drawPanel(x, y, 150, height - 2, color, 1),
    repeatInGrid(2, 3, (column, row) => {
      const [panelX, panelY] = [x + 20 + column * 60, y + 20 + (row * (height - 26)) / 3];
      return (
        drawRect(panelX, panelY, 50, height / 3 - 24, darkenColor(color, 0.25)) +
        drawPanel(panelX + 5, panelY + 5, 41, height / 3 - 34, lightenColor(color, 0.08))
      );
    }),
    drawDisc(x + 139, y + height * 0.55, 8, BRASS),
    drawPipe(`M${x + 139} ${y + height * 0.55}h-26`, BRASS, 7),
  );
}

export function drawDiningSet({ accent, wood }: Palette): string {
  return joinShapes(
    drawContactShadow(410, 492, 220),
    moveForward(
      20,
      repeatShape(
        3,
        (chair) =>
          drawPipe(`M${258 + chair * 112} 370l-6 90m62-90l6 90`, IRON, 5) +
          drawPanel(248 + chair * 112, 305, 76, 84, accent, 26),
      ),
    ),
    moveForward(
      130,
      mirrorShapes(385, drawSolid("M215 376h16l-12 84h-9Z", darkenColor(wood, 0.2))),
    ),
    moveForward(35, drawBox(190, 366, 400, 13, 110, wood)),
    drawTeapot(385, 386, 0.9),
  );
}
