import { estimateDistanceKm } from "@/utils/geography";
import { guessLanguage } from "./guessLanguage";
import { snapToGrid } from "./workAreaGrid";
import { parsePrice } from "./workerForm";

const POINTS = Array.from({ length: 200 }, (_, index) => ({
  lat: 41.1 + index * 0.00317,
  lng: 69.1 + index * 0.00233,
}));

describe("snapToGrid", () => {
  it("moves a point by at most half a cell's diagonal", () => {
    expect(
      Math.max(...POINTS.map((point) => estimateDistanceKm(point, snapToGrid(point)))),
    ).toBeLessThan(0.36);
  });

  it("leaves a snapped point where it is", () => {
    const snapped = POINTS.map(snapToGrid);
    expect(snapped.map(snapToGrid)).toEqual(snapped);
  });

  it("gives every point of a cell the same centre", () => {
    const centre = snapToGrid(POINTS[0]);
    expect(snapToGrid({ lat: centre.lat + 0.002, lng: centre.lng - 0.0025 })).toEqual(centre);
  });
});

it.each([
  ["Меняю трубы", "en", "ru"],
  ["Қувур алмаштираман", "ru", "uz"],
  ["Quvur almashtiraman", "ru", "uz"],
  ["Kran o'rnataman", "en", "uz"],
  ["I replace pipes", "en", "en"],
] as const)(
  "guesses that %s, typed in the %s interface, is %s",
  (text, interfaceLanguage, expected) => {
    expect(guessLanguage(text, interfaceLanguage)).toBe(expected);
  },
);

it.each([
  ["80000", 80_000],
  ["80 000", 80_000],
  ["80.000", 80_000],
  ["1,200,000", 1_200_000],
  [" ", null],
  ["80000.50", NaN],
  ["80k", NaN],
])("parses the price %j as %s", (text, expected) => {
  expect(parsePrice(text)).toBe(expected);
});
