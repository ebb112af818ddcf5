import { estimateDistanceKm } from "@/utils/geography";
import { detectLanguage } from "./detectLanguage";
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
  ["Меняю трубы", "ru"],
  ["Ремонт Samsung, LG и Artel", "ru"],
  ["Қувур алмаштираман", "uz"],
  ["Кран ва трубаларни алмаштираман", "uz"],
  ["Quvur almashtiraman", "uz"],
  ["Kran o'rnataman", "uz"],
  ["Santexnik, 10 yil tajriba, tez va arzon", "uz"],
  ["Konditsioner remont, montaj", "uz"],
  ["I replace pipes", "en"],
  ["Dog kennels, man doors, roofing", "en"],
  ["Plumber, 10 years, fast and cheap", "en"],
  ["Kran", null],
])("detects the language of %s as %s", (text, expected) => {
  expect(detectLanguage(text)).toBe(expected);
});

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
