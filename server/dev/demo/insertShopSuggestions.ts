import { randomUUID } from "node:crypto";
import type { Database } from "../../src/database/queries.ts";
import { computeHash } from "../../src/domain/hashing.ts";
import { addMilliseconds, DAY_MS, HOUR_MS } from "../../src/domain/time.ts";
import { buildWeeklyHours } from "../../src/features/hours/weekIntervals.ts";
import { insertSuggestion } from "../../src/features/shopSuggestions/repository.ts";
import { getLastItem } from "../collections.ts";
import { createDemoPhone } from "./createPeople.ts";
import type { DemoShop } from "./createShops.ts";

const SIXTY_METRES_IN_DEGREES = 0.00054;

function getLastShop(shops: DemoShop[], type: DemoShop["type"]): DemoShop {
  return getLastItem(shops.filter((shop) => shop.type === type));
}

/** A correction of one made-up shop, and a new shop that duplicates another. */
export async function insertShopSuggestions(
  transaction: Database,
  authorId: string,
  shops: DemoShop[],
  now: Date,
): Promise<void> {
  const corrected = getLastShop(shops, "paint");
  const { name, type, lat, lng } = getLastShop(shops, "electrical");
  const hours = buildWeeklyHours((weekday) =>
    weekday === "sunday" ? [] : [{ opens_at: "09:00", closes_at: "17:00" }],
  );
  const suggestions = [
    { shop_id: corrected.id, changes: { phone: createDemoPhone(4901), hours }, ageMs: DAY_MS },
    {
      shop_id: null,
      changes: {
        name: `${name} Plus`,
        type,
        lat: lat + SIXTY_METRES_IN_DEGREES,
        lng,
        phone: createDemoPhone(4902),
      },
      ageMs: 2 * HOUR_MS,
    },
  ];

  for (const { ageMs, ...suggestion } of suggestions) {
    await insertSuggestion(transaction, {
      ...suggestion,
      id: randomUUID(),
      author_id: authorId,
      request_hash: computeHash(JSON.stringify(suggestion)),
      is_direct_edit: false,
      created_at: addMilliseconds(now, -ageMs),
    });
  }
}
