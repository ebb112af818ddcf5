export interface Palette {
  wall: string;
  accent: string;
  dark: string;
  wood: string;
}

export type Scene = (palette: Palette) => string[];

export const PALETTES: Palette[] = [
  { wall: "#9fd3cf", accent: "#f0a63c", dark: "#17606b", wood: "#c98f58" },
  { wall: "#f0d9b8", accent: "#1d9a9a", dark: "#27497f", wood: "#a9693c" },
  { wall: "#b3cca4", accent: "#e07a4f", dark: "#2f5d4b", wood: "#d6a66d" },
  { wall: "#a9c3e6", accent: "#f2b84b", dark: "#27406e", wood: "#bd8350" },
  { wall: "#efbfa6", accent: "#2f8f83", dark: "#7c3a36", wood: "#b97d4b" },
  { wall: "#d9d4cb", accent: "#d9603b", dark: "#34444f", wood: "#c4905c" },
];

export const WHITE = "#fbfaf7";
export const STEEL = "#b9c4cc";
export const IRON = "#262d36";
export const BRASS = "#dcaa4a";
export const RED = "#dd4b3e";
export const BLUE = "#2f7fd6";
export const COBALT = "#234a9b";
export const YELLOW = "#f7c52d";
export const BLOSSOM = "#f27d8f";
export const LEAF = "#3f9158";
export const BRICK = "#c4693f";
export const SHADOW = "#141c33";

/** Both colours are `#rrggbb`. `ratio` is the share of `other`, from 0 to 1. */
export function mixColors(color: string, other: string, ratio: number): string {
  const otherChannels = Buffer.from(other.slice(1), "hex");
  const channels = Buffer.from(color.slice(1), "hex").map(
    (channel, index) => channel + (otherChannels.readUInt8(index) - channel) * ratio,
  );
  return `#${Buffer.from(channels).toString("hex")}`;
}

export function lightenColor(color: string, ratio: number): string {
  return mixColors(color, "#ffffff", ratio);
}

export function darkenColor(color: string, ratio: number): string {
  return mixColors(color, SHADOW, ratio);
}

/** A slightly lighter or darker `color`, the same for the same `index`. */
export function varyColor(color: string, index: number): string {
  const ratio = Math.sin(index * index * 12.9898 + index) * 0.11;
  return ratio > 0 ? lightenColor(color, ratio) : darkenColor(color, -ratio);
}
