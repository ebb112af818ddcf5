import { isDeepStrictEqual } from "node:util";
import { estimateDistanceMetres } from "../../domain/pointGrid.ts";
import { computeNameKey } from "../geocoding/names.ts";
import type { ShopRecord } from "../shops/schemas.ts";
import { isBundled, type NamesakeVerdict } from "./planImport.ts";

/** One source places one shop this precisely, even after it gives the shop a new id. */
const SAME_POSITION_METRES = 20;
/** The `place_ref` of a row without an id ends in a hash of its name and position. */
const GENERATED_REF = /:[0-9a-f]{64}$/;

function getSource({ place_ref }: ShopRecord): string | undefined {
  return GENERATED_REF.test(place_ref) ? undefined : place_ref.split(":")[0];
}

/** The details that both shops have, and that differ. */
function listDifferences(stored: ShopRecord, incoming: ShopRecord): string[] {
  const getDetails = ({ phone, address, type, hours }: ShopRecord): Record<string, unknown> => ({
    phone,
    address: address && computeNameKey(address),
    // A bundled shop keeps its type and its id, so its source can update its hours only by name.
    ...(isBundled(stored) ? {} : { type, hours }),
  });
  const incomingDetails = getDetails(incoming);
  return Object.entries(getDetails(stored))
    .filter(([key, value]) => value && incomingDetails[key])
    .filter(([key, value]) => !isDeepStrictEqual(value, incomingDetails[key]))
    .map(([key]) => key);
}

/**
 * Names such as "Хозтовары" repeat within one bazaar, so a nearby namesake can be another shop.
 * A detail or a position differs only if it differs in all `versions` of `stored`.
 */
export function compareShopNamesake(
  stored: ShopRecord,
  versions: ShopRecord[],
  incoming: ShopRecord,
): NamesakeVerdict {
  const differences = listDifferences(stored, incoming).filter((detail) =>
    versions.every((version) => listDifferences(version, incoming).includes(detail)),
  );
  const isApart = versions.every(
    (version) => estimateDistanceMetres(version, incoming) > SAME_POSITION_METRES,
  );
  const hasOwnId = getSource(incoming) !== undefined && getSource(incoming) === getSource(stored);
  const [name, id] = [stored.name, stored.place_ref].map((text) => JSON.stringify(text));

  if (hasOwnId && (isApart || differences.length > 0)) {
    return { kind: "distinct", reason: `added as a second shop beside ${name} (id ${id})` };
  }
  if (differences.length === 0) return { kind: "same" };
  return {
    kind: "conflicting",
    reason:
      `${name} nearby has another ${differences.join(" and ")}; ` +
      `use the id ${id} to update it, or a distinct name to add a shop`,
  };
}
