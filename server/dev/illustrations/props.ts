import {
  BRASS,
  COBALT,
  darkenColor,
  IRON,
  LEAF,
  lightenColor,
  RED,
  SHADOW,
  WHITE,
  type Palette,
} from "./palettes.ts";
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
  drawRect,
  drawSolid,
  drawStroke,
  joinShapes,
  placeShapes,
  repeatRadially,
  repeatShape,
  transformShapes,
} from "./shapes.ts";

// Unless a function takes a width and a height, `x` and `y` are the middle of the object's base.

const LEAVES = [
  { angle: -52, size: 0.75 },
  { angle: 50, size: 0.78 },
  { angle: -30, size: 0.98 },
  { angle: 30, size: 1 },
  { angle: -12, size: 1.15 },
  { angle: 12, size: 1.1 },
  { angle: 0, size: 0.75 },
];

export function drawPlant(x: number, y: number, scale: number, potColor: string): string {
  const drawLeaf = ({ angle, size }: (typeof LEAVES)[number], index: number): string =>
    transformShapes(
      `translate(0 -44) rotate(${angle}) scale(${size})`,
      drawStroke("M0 0v-50", "#2c6b43", 3),
      drawPath("M0-36c-26-20-22-58 0-84 22 26 26 64 0 84Z", index % 3 ? LEAF : "#5fb26b"),
      drawPath("M0-36v-84c22 26 26 64 0 84Z", `${SHADOW}26`),
    );
  return placeShapes(
    x,
    y,
    scale,
    drawContactShadow(0, 0, 36),
    ...LEAVES.map(drawLeaf),
    drawSolid("M-30-52h60l-7 48q-23 9-46 0Z", potColor),
    drawCylinder(-33, -57, 66, 11, potColor),
  );
}

export function drawBush(
  x: number,
  y: number,
  scale: number,
  color: string,
  blossomColor?: string,
): string {
  const drawClump = (index: number): string => {
    const [clumpX, clumpY] = [
      Math.cos(index * 2.4) * (52 - index * 3),
      -44 + Math.sin(index * 2.4) * (24 - index),
    ];
    return (
      drawCircle(clumpX, clumpY, 27, darkenColor(color, 0.3 - index * 0.028)) +
      drawCircle(clumpX - 5, clumpY - 6, 19, lightenColor(color, index * 0.016))
    );
  };
  const drawBlossom = (index: number): string =>
    drawDisc(
      Math.cos(index * 2.4) * (62 - index * 4),
      -48 + Math.sin(index * 2.4) * (34 - index),
      5.5,
      blossomColor ?? color,
    );
  return placeShapes(
    x,
    y,
    scale,
    repeatShape(10, drawClump),
    repeatShape(blossomColor ? 12 : 0, drawBlossom),
  );
}

export function drawTree(
  x: number,
  y: number,
  scale: number,
  color: string,
  fruitColor?: string,
): string {
  return placeShapes(
    x,
    y,
    scale,
    drawContactShadow(0, 0, 56),
    drawSolid("M-13 0q7-60-14-120h14l13 34 14-34h13Q6-60 14 0Z", "#7a5236"),
    drawBush(0, -85, 1.25, color, fruitColor),
    drawBush(0, -145, 0.95, color, fruitColor),
  );
}

export function drawWindow(x: number, y: number, width: number, height: number): string {
  return joinShapes(
    drawPanel(x - 10, y - 10, width + 20, height + 20, WHITE),
    clipShapes(
      x,
      y,
      width,
      height,
      drawRect(x, y, width, height, "url(#sky)"),
      drawBush(x + width * 0.3, y + height + 22, width / 190, "#7dbb7a"),
      drawPath(
        `M${x + width * 0.55} ${y}h${width / 4}l${-width * 0.6} ${height}h${-width / 4}Z`,
        "#ffffff38",
      ),
      drawRect(x, y, width, 20, "url(#shade)"),
    ),
    drawRect(x + width / 2 - 3, y, 6, height, WHITE),
    drawRect(x, y + height * 0.3, width, 6, WHITE),
    drawRect(x - 14, y + height + 14, width + 32, 20, "url(#shade)"),
    drawPanel(x - 18, y + height + 4, width + 36, 12, WHITE),
  );
}

export function drawCurtain(x: number, y: number, height: number, color: string): string {
  return castShadow(
    repeatShape(5, (fold) => drawCylinder(x + fold * 17, y, 19, height - (fold % 2) * 4, color, 8)),
  );
}

export function drawStar(x: number, y: number, radius: number, color: string): string {
  const square = drawRect(-0.71, -0.71, 1.42, 1.42, color);
  return placeShapes(x, y, radius, square, transformShapes("rotate(45)", square));
}

/** A framed suzani embroidery; `x` and `y` are its centre. */
export function drawSuzani(
  x: number,
  y: number,
  scale: number,
  { accent, dark, wood }: Palette,
): string {
  return castShadow(
    placeShapes(
      x,
      y,
      scale,
      drawPanel(-58, -58, 116, 116, wood),
      drawRect(-51, -51, 102, 102, "#fbf3e2"),
      repeatRadially(8, (petal) => drawEllipse(0, -31, 9, 14, petal % 2 ? accent : dark)),
      drawStar(0, 0, 17, RED),
      drawCircle(0, 0, 6, "#fbf3e2"),
    ),
  );
}

export function drawTeapot(x: number, y: number, scale: number): string {
  return placeShapes(
    x,
    y,
    scale,
    drawContactShadow(0, 0, 34),
    drawStroke("M22-36c26-6 22 26 2 24M-22-16q-14-4-18-22", COBALT, 6),
    drawSolid("M-16 0c-22-14-16-46 16-46S38-14 16 0Z", COBALT),
    drawStar(0, -22, 12, WHITE),
    drawDisc(0, -48, 5, BRASS),
    drawSolid("M48-16h30q-2 16-15 16T48-16Z", COBALT),
  );
}

export function drawBottles(x: number, y: number, { accent, dark }: Palette): string {
  return placeShapes(
    x,
    y,
    1,
    drawCylinder(-24, -42, 22, 42, accent, 6),
    drawStroke("M-13-43v-10h9", IRON, 4),
    drawCylinder(4, -30, 20, 30, dark, 5),
    drawCylinder(8, -37, 12, 8, WHITE, 2),
  );
}

export function drawGauge(x: number, y: number, radius: number, color: string): string {
  return placeShapes(
    x,
    y,
    radius / 30,
    drawDisc(0, 0, 30, color),
    drawCircle(0, 0, 23, WHITE),
    repeatShape(9, (tick) =>
      transformShapes(`rotate(${tick * 30 - 120})`, drawStroke("M0-20v4", IRON, 1.5)),
    ),
    drawStroke("M0 0l10-13", RED, 2.5),
    drawCircle(0, 0, 3.5, IRON),
  );
}

export function drawLantern(x: number, y: number): string {
  return placeShapes(
    x,
    y,
    1,
    drawCircle(0, -24, 70, "url(#glow)"),
    drawPath("M-15-42h30L10-4h-20Z", "#ffe9a6"),
    drawStroke("M-15-42h30L10-4h-20ZM0-42V6", IRON, 3),
    drawPath("M-21-41L0-60l21 19Z", IRON),
  );
}
