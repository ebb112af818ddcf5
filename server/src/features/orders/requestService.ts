import type { Context } from "../../context.ts";
import type { Database } from "../../database/queries.ts";
import { runInTransaction } from "../../database/transaction.ts";
import { computeDistanceKm } from "../../domain/distance.ts";
import { ApiError } from "../../domain/errors.ts";
import { lockAccountWithUsers } from "../account/lockRepository.ts";
import { requireNoBlock } from "../blocks/service.ts";
import { recordOrderNotices } from "../notices/repository.ts";
import { selectEnabledPlaces } from "../places/repository.ts";
import { getSmsDueTime, sendCallBackReminder } from "../reminders/service.ts";
import { requireActiveAccount } from "../suspensions/service.ts";
import { selectWorkerProfile } from "../workers/repository.ts";
import { insertOrder, markOrderRepeated, selectOpenOrdersWithWorker } from "./requestRepository.ts";
import type { Order, OrderInput } from "./schemas.ts";
import { getOrder } from "./service.ts";

const MAX_OPEN_REQUESTS = 5;
const MAX_DISTRICT_DISTANCE_KM = 10;

async function findAddressDistrictId(
  { pool }: Context,
  { address_lat: lat, address_lng: lng }: OrderInput,
): Promise<string | null> {
  if (typeof lat !== "number" || typeof lng !== "number") return null;
  const [nearest] = (await selectEnabledPlaces(pool))
    .filter((place) => place.kind !== "city")
    .map((place) => ({ id: place.id, distanceKm: computeDistanceKm(place, { lat, lng }) }))
    .sort((first, second) => first.distanceKm - second.distanceKm);
  return nearest && nearest.distanceKm <= MAX_DISTRICT_DISTANCE_KM ? nearest.id : null;
}

async function requireOfferedTrade(transaction: Database, input: OrderInput): Promise<void> {
  const profile = await selectWorkerProfile(transaction, input.worker_id);
  if (profile?.status !== "active") throw new ApiError("not_found", "worker not found");
  if (!profile.is_taking_orders) throw new ApiError("worker_paused", "worker is not taking orders");
  if (!profile.trades.includes(input.trade)) {
    throw new ApiError("trade_not_offered", `worker does not offer trade "${input.trade}"`);
  }
}

async function recordRequest(
  transaction: Database,
  clientId: string,
  input: OrderInput,
  { districtId, now }: { districtId: string | null; now: Date },
): Promise<{ orderId: string; isNew: boolean }> {
  const client = await lockAccountWithUsers(transaction, clientId, [input.worker_id]);
  if (client.display_name === null) {
    throw new ApiError("display_name_required", "set display_name before creating an order");
  }
  await requireActiveAccount(transaction, clientId);
  await requireNoBlock(transaction, { userId: clientId, otherUserId: input.worker_id });

  const openOrders = await selectOpenOrdersWithWorker(transaction, clientId, input);
  const identicalOrder = openOrders.find((order) => order.is_identical);
  if (identicalOrder) {
    await markOrderRepeated(transaction, identicalOrder.id, now);
    return { orderId: identicalOrder.id, isNew: false };
  }

  await requireOfferedTrade(transaction, input);
  if (openOrders.filter((order) => order.state === "requested").length >= MAX_OPEN_REQUESTS) {
    throw new ApiError("too_many_requests_open", `worker has ${MAX_OPEN_REQUESTS} open requests`);
  }
  const orderId = await insertOrder(transaction, clientId, input, { districtId, now });
  await recordOrderNotices(
    transaction,
    [{ userId: input.worker_id, orderId, kind: "order_requested", smsDueAt: getSmsDueTime(now) }],
    now,
  );
  return { orderId, isNew: true };
}

/** A request identical to an open order returns that order, so a retry makes no duplicate. */
export async function createOrder(
  context: Context,
  clientId: string,
  input: OrderInput,
): Promise<Order> {
  const { pool, clock, realtime, logger } = context;
  if (input.worker_id === clientId) {
    throw new ApiError("own_profile", "worker_id is the caller's own profile");
  }
  const now = clock.now();
  const districtId = await findAddressDistrictId(context, input);
  const { order, isNew } = await runInTransaction(pool, async (transaction) => {
    const { orderId, isNew } = await recordRequest(transaction, clientId, input, {
      districtId,
      now,
    });
    return { order: await getOrder(transaction, { orderId, userId: clientId, now }), isNew };
  });
  if (!isNew) return order;

  realtime.publishOrderEvent("order:requested", order);
  const isCallBackRequest = order.worker?.phone === null;
  if (isCallBackRequest) {
    // A slow SMS gateway must not delay the response. The reminder job retries after a failure.
    sendCallBackReminder(context, order).catch((error: unknown) =>
      logger.error({ err: error }, "call-back reminder failed"),
    );
  }
  return order;
}
