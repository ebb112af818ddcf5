import { createHash } from "node:crypto";
import type { Coordinates } from "../../src/domain/distance.ts";
import { getCyclicItem } from "../collections.ts";
import { movePoint } from "../movePoint.ts";

/** A deterministic source of values: the same seed gives the same sequence. */
export class Random {
  private drawCount = 0;

  constructor(private readonly seed: string) {}

  private getBytes(): Buffer {
    this.drawCount += 1;
    return createHash("sha256").update(`${this.seed}:${this.drawCount}`).digest();
  }

  /** From `minimum` up to, but not including, `maximum`. */
  getNumber(minimum = 0, maximum = 1): number {
    return minimum + (this.getBytes().readUInt32BE() / 2 ** 32) * (maximum - minimum);
  }

  /** Both bounds are included. */
  getInteger(minimum: number, maximum: number): number {
    return Math.floor(this.getNumber(minimum, maximum + 1));
  }

  getBoolean(probability: number): boolean {
    return this.getNumber() < probability;
  }

  pickItem<Item>(items: readonly Item[]): Item {
    return getCyclicItem(items, this.getInteger(0, items.length - 1));
  }

  shuffleItems<Item>(items: readonly Item[]): Item[] {
    return items
      .map((item) => ({ item, sortKey: this.getNumber() }))
      .sort((left, right) => left.sortKey - right.sortKey)
      .map(({ item }) => item);
  }

  createPhotoId(): string {
    return this.getBytes().toString("hex", 0, 16);
  }

  createUuid(): string {
    return this.createPhotoId().replace(/^(.{8})(.{4}).(.{3}).(.{3})/, "$1-$2-4$3-8$4-");
  }

  getPointNear(origin: Coordinates, minimumKm: number, maximumKm: number): Coordinates {
    return movePoint(origin, this.getNumber(minimumKm, maximumKm), this.getNumber(0, 2 * Math.PI));
  }
}
