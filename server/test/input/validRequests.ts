import { receiveCode } from "../accountFactories.ts";
import { buildWorkerProfile, createImage, TASHKENT, type TestUser } from "../factories.ts";
import { createModerator, createReport, postDecision, toTarget } from "../moderationFactories.ts";
import {
  buildReview,
  createOrder,
  createParties,
  createReview,
  fetchNotices,
  uploadReviewPhoto,
  type Parties,
} from "../orderFactories.ts";
import { getIds } from "../responses.ts";
import { buildDailyHours, createShop } from "../shopFactories.ts";
import { NEW_SHOP, suggestShop } from "../shopSuggestionFactories.ts";
import type { TestServer } from "../testServer.ts";
import type { Operation } from "./operations.ts";

export interface ApiRequest {
  token: string;
  input: {
    language: unknown;
    path: Record<string, unknown>;
    query: Record<string, unknown>;
    body: Record<string, unknown>;
  };
}

/** Field values by name, and the caller when it is not the client. */
type Overrides = { caller?: TestUser } & Record<string, unknown>;
type CreateOverrides = (server: TestServer, parties: Parties) => Promise<Overrides>;

const PHOTO = new Blob([await createImage(64, 48).toBuffer()]);

function getDefaultValues(server: TestServer, { client, worker }: Parties): Overrides {
  return {
    ...TASHKENT,
    ...buildWorkerProfile({ working_hours: buildDailyHours("09:00-18:00"), price_from: 50_000 }),
    ...toTarget("worker", worker),
    id: worker.id,
    worker_id: worker.id,
    phone: client.phone,
    display_name: "Madina",
    is_taking_orders: true,
    trade: "plumber",
    participant_role: "client",
    reason: "spam",
    query: "Chilonzor",
    photo: PHOTO,
    captured_at: server.clock.now().toISOString(),
  };
}

const callAsWorker: CreateOverrides = async (_server, { worker }) => ({ caller: worker });

const addSignInCode: CreateOverrides = async (server, { client }) => ({
  code: await receiveCode(server, client.phone),
});

const addReport: CreateOverrides = async (server, { worker }) => {
  await createReport(server, toTarget("worker", worker));
  return { caller: await createModerator(server), action: "suspend_profile" };
};

const addDecision: CreateOverrides = async (server, { worker }) => {
  const [caller, target] = [await createModerator(server), toTarget("worker", worker)];
  await createReport(server, target);
  return { caller, id: (await postDecision(caller, target, "suspend_profile")).body.id };
};

const addBlockTarget: CreateOverrides = async (_server, parties) => {
  await createOrder(parties);
  return { user_id: parties.worker.id };
};

function addOrder(role: keyof Parties, state: "requested" | "accepted"): CreateOverrides {
  return async (_server, parties) => ({
    caller: parties[role],
    id: await createOrder(parties, state),
  });
}

const addNotice: CreateOverrides = async (_server, parties) => {
  await createOrder(parties, "declined");
  return { notice_ids: getIds(await fetchNotices(parties.client)) };
};

const addShopSuggestion: CreateOverrides = async (server, { client }) => ({
  caller: await createModerator(server),
  id: await suggestShop(client),
  changes: NEW_SHOP,
});

const OVERRIDES_BY_OPERATION: Record<string, CreateOverrides> = {
  verifyCode: addSignInCode,
  deleteAccount: addSignInCode,
  getPhoto: async (server, { client }) => {
    const { body } = await uploadReviewPhoto(client, server.clock.now());
    return { file_name: body.photo_url.split("/").at(-1) };
  },
  getOwnWorkerProfile: callAsWorker,
  addWorkPhoto: callAsWorker,
  lookUpWorker: async (_server, { worker }) => ({ phone: worker.phone }),
  updateWorkerProfile: callAsWorker,
  getWorkerStatistics: callAsWorker,
  recordInteraction: async () => ({ kind: "view" }),
  listOrders: addOrder("client", "requested"),
  getOrder: addOrder("client", "requested"),
  cancelOrder: addOrder("client", "requested"),
  acceptOrder: addOrder("worker", "requested"),
  declineOrder: addOrder("worker", "requested"),
  completeOrder: addOrder("worker", "accepted"),
  requestOrderCompletion: addOrder("client", "accepted"),
  terminateOrder: async (_server, parties) => ({
    id: await createOrder(parties, "accepted"),
    reason: "no_show",
  }),
  createOrder: async () => ({
    address: "Chilonzor-9, 14",
    address_lat: TASHKENT.lat,
    address_lng: TASHKENT.lng,
  }),
  listContacts: async (_server, { worker }) => ({ worker_ids: worker.id }),
  markNoticesAnnounced: addNotice,
  markNoticesSeen: addNotice,
  createReview: async (server, parties) =>
    buildReview(server, parties.client, await createOrder(parties, "completed")),
  replyToReview: async (server, parties) => ({
    caller: parties.worker,
    id: (await createReview(server, parties)).id,
    text: "Thank you",
  }),
  listModerationQueue: addReport,
  createDecision: addReport,
  listDecisions: addDecision,
  undoDecision: addDecision,
  getModeratedUser: addReport,
  lookUpUser: addReport,
  createBlock: addBlockTarget,
  deleteBlock: addBlockTarget,
  getReportPhoto: async (server, parties) => {
    const target = toTarget("review", await createReview(server, parties));
    await createReport(server, target);
    const { body } = await postDecision(await createModerator(server), target, "remove_review");
    return { file_name: body.snapshots[0].photo_url.split("/").at(-1) };
  },
  createShopSuggestion: async () => ({ ...NEW_SHOP, hours: buildDailyHours("09:00-18:00") }),
  createShopEdit: async (server) => ({
    caller: await createModerator(server),
    shop_id: (await createShop(server)).id,
    ...NEW_SHOP,
  }),
  listShopSuggestions: addShopSuggestion,
  applyShopSuggestion: addShopSuggestion,
  rejectShopSuggestion: addShopSuggestion,
  undoShopSuggestion: addShopSuggestion,
  getShop: async (server) => ({ id: (await createShop(server)).id }),
};

/** Creates the records that `operation` needs, and returns a request that succeeds on them. */
export async function createValidRequest(
  server: TestServer,
  operation: Operation,
): Promise<ApiRequest> {
  const parties = await createParties(server);
  const { caller = parties.client, ...values } = {
    ...getDefaultValues(server, parties),
    ...(await OVERRIDES_BY_OPERATION[operation.operationId]?.(server, parties)),
  };
  const pickValues = (names: string[]) =>
    Object.fromEntries(names.map((name) => [name, (values as Overrides)[name]]));
  return {
    token: caller.token,
    input: {
      language: "ru",
      path: pickValues(operation.pathNames),
      query: pickValues(operation.queryNames),
      body: pickValues(operation.bodyNames),
    },
  };
}
