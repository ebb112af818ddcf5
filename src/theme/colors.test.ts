import { BRAND_GRADIENT, PALETTES, TONES, type ColorName } from "./colors";

const MIN_TEXT_CONTRAST = 4.5;

function computeLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(color.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(first: string, second: string) {
  const [darker, lighter] = [first, second].map(computeLuminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const SURFACES: ColorName[] = ["background", "card", "input"];
const TEXT_COLORS: ColorName[] = ["textPrimary", "textSecondary", "accent", "danger"];
const PAIRS = [
  ...Object.values(TONES),
  { foreground: "accent", background: "raised" },
  ...TEXT_COLORS.flatMap((foreground) =>
    SURFACES.map((background) => ({ foreground, background })),
  ),
];

describe.each(Object.entries(PALETTES))("the %s palette", (_name, palette) => {
  it.each(PAIRS)("has AA contrast for $foreground on $background", ({ foreground, background }) => {
    expect(computeContrast(palette[foreground], palette[background])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  it.each(BRAND_GRADIENT)("has AA contrast for text on the brand colour %s", (background) => {
    expect(computeContrast(palette.onBrand, background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});
