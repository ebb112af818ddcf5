import { z } from "zod";
import {
  createJsonColumn,
  executeStatement,
  selectRows,
  type Database,
} from "../../database/queries.ts";
import { upsertRows } from "../../database/upsertRows.ts";
import { incrementAddressVersions } from "../places/repository.ts";
import { addressRecordSchema } from "./schemas.ts";

const READ_BATCH_SIZE = 100;

const storedAddressSchema = addressRecordSchema.extend({
  id: z.string(),
  alt_names: createJsonColumn(z.array(z.string())),
});
export type StoredAddress = z.infer<typeof storedAddressSchema>;

export function selectAllAddresses(database: Database): Promise<StoredAddress[]> {
  return selectRows(database, storedAddressSchema, "SELECT * FROM addresses");
}

/** Reads in batches, so that a server keeps answering requests while it processes them. */
export async function* streamCityAddresses(
  database: Database,
  cityId: string,
): AsyncGenerator<StoredAddress[]> {
  for (let lastId: string | undefined = ""; lastId !== undefined;) {
    const batch: StoredAddress[] = await selectRows(
      database,
      storedAddressSchema,
      `SELECT * FROM addresses FORCE INDEX (addresses_by_city)
       WHERE city_id = :cityId AND id > :lastId ORDER BY id LIMIT ${READ_BATCH_SIZE}`,
      { cityId, lastId },
    );
    yield batch;
    lastId = batch[READ_BATCH_SIZE - 1]?.id;
  }
}

export async function upsertAddresses(
  transaction: Database,
  addresses: StoredAddress[],
): Promise<void> {
  if (addresses.length === 0) return;
  await upsertRows(
    transaction,
    "addresses",
    addresses.map((address) => ({ ...address, alt_names: JSON.stringify(address.alt_names) })),
  );
  await incrementAddressVersions(transaction);
}

export async function updateAddressCities(
  transaction: Database,
  ids: string[],
  cityId: string,
): Promise<void> {
  if (ids.length === 0) return;
  await executeStatement(transaction, "UPDATE addresses SET city_id = :cityId WHERE id IN (:ids)", {
    cityId,
    ids,
  });
}
