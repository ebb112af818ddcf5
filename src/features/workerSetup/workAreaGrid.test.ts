import { estimateDistanceKm } from "@/utils/geography";
import { snapToGrid } from "./workAreaGrid";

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
