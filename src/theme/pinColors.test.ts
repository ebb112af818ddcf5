import { PIN_COLORS } from "./pinColors";

function computeHue(color: string) {
  const [red, green, blue] = color.match(/\w\w/g).map((hex) => parseInt(hex, 16));
  const radians = Math.atan2(Math.sqrt(3) * (green - blue), 2 * red - green - blue);
  return ((radians * 180) / Math.PI + 360) % 360;
}

it("gives each pin a hue of its own", () => {
  const hues = Object.values(PIN_COLORS)
    .map(computeHue)
    .sort((first, second) => first - second);
  const gaps = hues.map((hue, index) => (hues[index + 1] ?? hues[0] + 360) - hue);
  expect(Math.min(...gaps)).toBeGreaterThanOrEqual(25);
});
