export type Gradient = readonly [string, string];

export const BRAND_GRADIENT: Gradient = ["#087F8C", "#0B5CAD"];

/** The background of a control on the brand gradient. */
export const BRAND_OVERLAY = "rgba(0, 0, 0, 0.24)";

/** For what is the same in both themes, such as the photo viewer and the QR code. */
export const WHITE = "#FFFFFF";
export const BLACK = "#000000";

export const TILE_GRADIENTS = {
  blue: ["#2F9BF0", "#1565C8"],
  amber: ["#F7AE1E", "#E07800"],
  red: ["#F6744B", "#D23A2B"],
  cyan: ["#22BCCB", "#0A86A3"],
  brown: ["#C68B52", "#8E5A2B"],
  pink: ["#E264A6", "#B5327F"],
  violet: ["#8B7CF6", "#5B48D0"],
  green: ["#35B97C", "#138552"],
  slate: ["#7C8DA8", "#4B5B76"],
} as const satisfies Record<string, Gradient>;

const light = {
  accent: "#08708F",
  accentSoft: "#E3F3F7",
  background: "#F5F7FA",
  card: "#FFFFFF",
  input: "#EDF0F5",
  raised: "#FFFFFF",
  border: "#E3E8EF",
  strongBorder: "#D0D7E2",
  controlBorder: "#7F8AA0",
  textPrimary: "#131B2B",
  textSecondary: "#566176",
  onBrand: "#FFFFFF",
  star: "#F5A300",
  success: "#0A7247",
  successSoft: "#DFF6EA",
  warning: "#8F5200",
  warningSoft: "#FFF1D6",
  danger: "#BE2430",
  dangerSoft: "#FDE7E8",
  scrim: "rgba(12, 17, 27, 0.55)",
};

export type Palette = typeof light;
export type ColorName = keyof Palette;

const dark: Palette = {
  accent: "#5CCBE3",
  accentSoft: "#12333F",
  background: "#0C111B",
  card: "#171E2C",
  input: "#202939",
  raised: "#334059",
  border: "#273143",
  strongBorder: "#3F4C66",
  controlBorder: "#6B7891",
  textPrimary: "#F1F4F9",
  textSecondary: "#A2ADC0",
  onBrand: "#FFFFFF",
  star: "#FFBE3D",
  success: "#5FDBA0",
  successSoft: "#113326",
  warning: "#FFC66B",
  warningSoft: "#3A2A0D",
  danger: "#FF9197",
  dangerSoft: "#40181C",
  scrim: "rgba(0, 0, 0, 0.65)",
};

export const PALETTES = { light, dark };
export type ThemeName = keyof typeof PALETTES;

/** A text colour with the tinted background that it is legible on. */
export const TONES = {
  accent: { foreground: "accent", background: "accentSoft" },
  success: { foreground: "success", background: "successSoft" },
  warning: { foreground: "warning", background: "warningSoft" },
  danger: { foreground: "danger", background: "dangerSoft" },
  neutral: { foreground: "textSecondary", background: "input" },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;
export type Tone = keyof typeof TONES;
