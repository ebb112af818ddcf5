import { randomUUID } from "node:crypto";
import { z } from "zod";
import {
  booleanColumn,
  executeStatement,
  selectRows,
  type Database,
  type SqlParameters,
} from "../../database/queries.ts";
import { IS_OPEN_SQL } from "./orderRow.ts";
import { orderSchema, type OrderInput } from "./schemas.ts";

const openOrderSchema = orderSchema
  .pick({ id: true, state: true })
  .extend({ is_identical: booleanColumn });

function toParameters(clientId: string, input: OrderInput): SqlParameters {
  return {
    ...input,
    clientId,
    address: input.address || null,
    address_lat: input.address_lat ?? null,
    address_lng: input.address_lng ?? null,
  };
}

/** The client's open orders with the worker of `input`, each compared with `input`. */
export function selectOpenOrdersWithWorker(
  database: Database,
  clientId: string,
  input: OrderInput,
): Promise<z.infer<typeof openOrderSchema>[]> {
  return selectRows(
    database,
    openOrderSchema,
    `SELECT id, state,
       (trade, note, address, address_lat, address_lng)
         <=> (:trade, :note, :address, :address_lat, :address_lng) AS is_identical
     FROM orders WHERE client_id = :clientId AND worker_id = :worker_id AND ${IS_OPEN_SQL}`,
    toParameters(clientId, input),
  );
}

/** Returns the id of the new order. */
export async function insertOrder(
  transaction: Database,
  clientId: string,
  input: OrderInput,
  { districtId, now }: { districtId: string | null; now: Date },
): Promise<string> {
  const id = randomUUID();
  await executeStatement(
    transaction,
    `INSERT INTO orders (id, client_id, worker_id, trade, note, address, address_lat, address_lng,
       district_id, state, created_at, updated_at)
     VALUES (:id, :clientId, :worker_id, :trade, :note, :address, :address_lat, :address_lng,
       :districtId, 'requested', :now, :now)`,
    { id, ...toParameters(clientId, input), districtId, now },
  );
  return id;
}

/** Restarts the 30 days for which the order shares the client's number. */
export async function markOrderRepeated(
  transaction: Database,
  id: string,
  now: Date,
): Promise<void> {
  await executeStatement(transaction, "UPDATE orders SET repeated_at = :now WHERE id = :id", {
    id,
    now,
  });
}
