// SVG primitives on an 800 x 600 canvas. The light comes from the upper left.
import { darkenColor, lightenColor, SHADOW } from "./palettes.ts";

const DEFINITIONS = `<defs>
  <linearGradient id="sheen" x2="1" y2="1"><stop stop-color="#fff" stop-opacity=".2"/><stop offset=".45" stop-color="#fff" stop-opacity="0"/><stop offset=".46" stop-color="${SHADOW}" stop-opacity="0"/><stop offset="1" stop-color="${SHADOW}" stop-opacity=".17"/></linearGradient>
  <linearGradient id="round"><stop stop-color="#fff" stop-opacity="0"/><stop offset=".25" stop-color="#fff" stop-opacity=".3"/><stop offset=".5" stop-color="#fff" stop-opacity="0"/><stop offset=".51" stop-color="${SHADOW}" stop-opacity="0"/><stop offset="1" stop-color="${SHADOW}" stop-opacity=".32"/></linearGradient>
  <linearGradient id="shade" x2="0" y2="1"><stop stop-color="${SHADOW}" stop-opacity=".3"/><stop offset="1" stop-color="${SHADOW}" stop-opacity="0"/></linearGradient>
  <linearGradient id="beam" x2="0" y2="1"><stop stop-color="#fff0b8" stop-opacity=".7"/><stop offset="1" stop-color="#fff0b8" stop-opacity="0"/></linearGradient>
  <linearGradient id="breeze" x2="0" y2="1"><stop stop-color="#f2fcff" stop-opacity=".95"/><stop offset="1" stop-color="#c9f0ff" stop-opacity="0"/></linearGradient>
  <linearGradient id="sky" x2="0" y2="1"><stop stop-color="#5fb0e8"/><stop offset=".7" stop-color="#c9e9f5"/><stop offset="1" stop-color="#fdf0d2"/></linearGradient>
  <radialGradient id="glow"><stop stop-color="#fff6cf" stop-opacity=".95"/><stop offset=".35" stop-color="#ffe19a" stop-opacity=".4"/><stop offset="1" stop-color="#ffd27a" stop-opacity="0"/></radialGradient>
  <radialGradient id="contact"><stop offset=".3" stop-color="${SHADOW}" stop-opacity=".42"/><stop offset="1" stop-color="${SHADOW}" stop-opacity="0"/></radialGradient>
  <radialGradient id="vignette" cx=".42" cy=".4" r=".8"><stop offset=".55" stop-color="${SHADOW}" stop-opacity="0"/><stop offset="1" stop-color="${SHADOW}" stop-opacity=".26"/></radialGradient>
  <filter id="blur" x="-30%" y="-30%" width="160%" height="160%" color-interpolation-filters="sRGB"><feGaussianBlur stdDeviation="7"/></filter>
  <filter id="drop" x="-25%" y="-25%" width="170%" height="170%" color-interpolation-filters="sRGB"><feDropShadow dx="9" dy="9" stdDeviation="5" flood-color="${SHADOW}" flood-opacity=".32"/></filter>
</defs>`;

export function createSvgDocument(parts: string[], isMirrored: boolean): string {
  const transform = isMirrored ? "matrix(-1 0 0 1 800 0)" : "scale(1)";
  return `<svg xmlns="http://www.w3.org/2000/svg" width="960" height="720" viewBox="0 0 800 600">${DEFINITIONS}${transformShapes(transform, ...parts, drawRect(0, 0, 800, 600, "url(#vignette)"))}</svg>`;
}

export function joinShapes(...shapes: string[]): string {
  return shapes.join("");
}

export function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join("");
}

export function repeatInGrid(
  columnCount: number,
  rowCount: number,
  drawShape: (column: number, row: number) => string,
): string {
  return repeatShape(rowCount, (row) =>
    repeatShape(columnCount, (column) => drawShape(column, row)),
  );
}

/** Spaces `count` shapes evenly around the origin. */
export function repeatRadially(count: number, drawShape: (index: number) => string): string {
  return repeatShape(count, (index) =>
    transformShapes(`rotate(${(index * 360) / count})`, drawShape(index)),
  );
}

export function transformShapes(transform: string, ...shapes: string[]): string {
  return `<g transform="${transform}">${shapes.join("")}</g>`;
}

export function placeShapes(x: number, y: number, scale: number, ...shapes: string[]): string {
  return transformShapes(`translate(${x} ${y}) scale(${scale})`, ...shapes);
}

/** Adds the mirror image of `shapes` about the vertical line at `axisX`. */
export function mirrorShapes(axisX: number, ...shapes: string[]): string {
  return joinShapes(...shapes, transformShapes(`matrix(-1 0 0 1 ${2 * axisX} 0)`, ...shapes));
}

export function clipShapes(
  x: number,
  y: number,
  width: number,
  height: number,
  ...shapes: string[]
): string {
  const box = [x, y, width, height].join(" ");
  return `<svg x="${x}" y="${y}" width="${width}" height="${height}" viewBox="${box}">${shapes.join("")}</svg>`;
}

export function castShadow(...shapes: string[]): string {
  return `<g filter="url(#drop)">${shapes.join("")}</g>`;
}

export function blurShapes(...shapes: string[]): string {
  return `<g filter="url(#blur)">${shapes.join("")}</g>`;
}

export function drawRect(
  x: number,
  y: number,
  width: number,
  height: number,
  fill: string,
  radius = 0,
): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
}

export function drawEllipse(
  x: number,
  y: number,
  radiusX: number,
  radiusY: number,
  fill: string,
): string {
  return `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" fill="${fill}"/>`;
}

export function drawCircle(x: number, y: number, radius: number, fill: string): string {
  return drawEllipse(x, y, radius, radius, fill);
}

export function drawPath(path: string, fill: string): string {
  return `<path d="${path}" fill="${fill}"/>`;
}

export function drawStroke(path: string, color: string, width: number): string {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

/** A flat surface with a sheen and a thin lower edge. */
export function drawPanel(
  x: number,
  y: number,
  width: number,
  height: number,
  color: string,
  radius = 3,
): string {
  return joinShapes(
    drawRect(x + 1, y + 2, width, height, `${SHADOW}38`, radius),
    drawRect(x, y, width, height, color, radius),
    drawRect(x, y, width, height, "url(#sheen)", radius),
  );
}

export function drawCylinder(
  x: number,
  y: number,
  width: number,
  height: number,
  color: string,
  radius = 4,
): string {
  return (
    drawRect(x, y, width, height, color, radius) +
    drawRect(x, y, width, height, "url(#round)", radius)
  );
}

/** Any outline, shaded as a rounded body. */
export function drawSolid(path: string, color: string): string {
  return drawPath(path, color) + drawPath(path, "url(#round)");
}

export function drawDisc(x: number, y: number, radius: number, color: string): string {
  return drawPanel(x - radius, y - radius, 2 * radius, 2 * radius, color, radius);
}

export function drawPipe(path: string, color: string, width: number): string {
  return joinShapes(
    drawStroke(path, darkenColor(color, 0.3), width),
    placeShapes(-width / 10, -width / 10, 1, drawStroke(path, color, width * 0.68)),
    placeShapes(
      -width / 6,
      -width / 6,
      1,
      drawStroke(path, lightenColor(color, 0.55), width * 0.2),
    ),
  );
}

export function drawContactShadow(x: number, y: number, radius: number): string {
  return drawEllipse(x + radius / 5, y, radius * 1.35, radius / 4, "url(#contact)");
}
