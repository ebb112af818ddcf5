import { describe, expect, it } from "vitest";
import { deleteAccount } from "../../../test/accountFactories.ts";
import {
  buildWorkerProfile,
  createImage,
  createUser,
  type TestUser,
  postWorkPhoto,
} from "../../../test/factories.ts";
import {
  createDecision,
  createModerator,
  fetchQueue,
  postReport,
  postUndo,
  toTarget,
} from "../../../test/moderationFactories.ts";
import { createOrder, createParties, createReview } from "../../../test/orderFactories.ts";
import { getFailure } from "../../../test/responses.ts";
import { setUpTestServer } from "../../../test/testServer.ts";
import { addMilliseconds } from "../../domain/time.ts";
import { purgePhotos } from "../photos/purgeService.ts";
import { MAX_WORK_PHOTO_COUNT } from "../profiles/schemas.ts";

const server = setUpTestServer();

const REPORTED_TEXT = "Cheap loans, write to me in private.";

async function saveProfileWithPhoto(worker: TestUser, description: string) {
  const { body: photo } = await worker.api
    .post("/account/worker-profile/photo")
    .attach("photo", await createImage(64, 48).toBuffer(), "photo.jpg");
  const profile = buildWorkerProfile({ ...photo, description });
  await worker.api.put("/account/worker-profile").send(profile).expect(200);
  return photo.photo_url;
}

async function fetchFirstItem() {
  const moderator = await createModerator(server);
  return { moderator, item: (await fetchQueue(moderator)).items[0] };
}

async function fetchStatus(url: string) {
  return (await server.api.get(url)).status;
}

describe("a reported profile that the worker cleans up", () => {
  async function cleanUpProfile() {
    const { client, worker } = await createParties(server);
    const photoUrl = await saveProfileWithPhoto(worker, REPORTED_TEXT);
    await postReport(client, toTarget("worker", worker)).expect(201);
    const newPhotoUrl = await saveProfileWithPhoto(worker, "I replace pipes and taps.");
    await purgePhotos(server.context);
    return { client, worker, photoUrl, newPhotoUrl, ...(await fetchFirstItem()) };
  }

  it("shows the reported text beside the current one", async () => {
    expect((await cleanUpProfile()).item).toMatchObject({
      snapshots: [{ name: null, text: REPORTED_TEXT }],
      preview: { description: "I replace pipes and taps." },
    });
  });

  it("keeps the reported photo, but not at its public address", async () => {
    const { item, photoUrl } = await cleanUpProfile();
    const [{ photo_url, thumbnail_url }] = item.snapshots;
    const statuses = await Promise.all([photo_url, thumbnail_url, photoUrl].map(fetchStatus));
    expect(statuses).toEqual([200, 200, 404]);
  });

  it("keeps the snapshot and the report's reason under Resolved", async () => {
    const { worker, moderator } = await cleanUpProfile();
    await createDecision(moderator, toTarget("worker", worker), "dismiss");
    expect((await moderator.api.get("/moderation/decisions")).body.items).toMatchObject([
      { snapshots: [{ text: REPORTED_TEXT }], reports: [{ reasons: ["spam"] }] },
    ]);
  });

  it("stops serving the current photo during a suspension", async () => {
    const { worker, moderator, newPhotoUrl } = await cleanUpProfile();
    await createDecision(moderator, toTarget("worker", worker), "suspend_profile");
    expect(await fetchStatus(newPhotoUrl)).toBe(404);
  });

  it("is erased, with the photo, when the worker's account is deleted", async () => {
    await deleteAccount(server, (await cleanUpProfile()).worker);
    expect((await fetchFirstItem()).item.snapshots).toEqual([]);
    await expect.poll(() => server.photoStorage.countPhotoFiles()).toBe(0);
  });
});

it("has no snapshot of a profile that is unchanged", async () => {
  const { client, worker } = await createParties(server);
  await postReport(client, toTarget("worker", worker)).expect(201);
  expect((await fetchFirstItem()).item.snapshots).toEqual([]);
});

it("erases the photo of a reported review when its author's account is deleted", async () => {
  const { client, worker } = await createParties(server);
  const review = await createReview(server, { client, worker });
  await postReport(worker, toTarget("review", review)).expect(201);
  await deleteAccount(server, client);
  expect((await fetchFirstItem()).item.snapshots).toEqual([]);
  await expect.poll(() => server.photoStorage.countPhotoFiles()).toBe(0);
});

describe("a reported work photo", () => {
  async function reportWorkPhoto() {
    const { client, worker } = await createParties(server);
    const { body: photo } = await postWorkPhoto(worker, server.clock.now());
    const fields = { ...toTarget("worker", worker), photo_url: photo.photo_url };
    await postReport(client, fields).expect(201);
    return { worker, fields, ...(await fetchFirstItem()) };
  }

  it("is named on the card, which offers its removal", async () => {
    const { item, fields } = await reportWorkPhoto();
    expect(item.snapshots).toMatchObject([{ work_photo_url: fields.photo_url }]);
    expect(item.actions).toContain("remove_photo");
  });

  it("is not served from its removal until an undo", async () => {
    const { moderator, fields } = await reportWorkPhoto();
    const decision = await createDecision(moderator, fields, "remove_photo");
    expect(await fetchStatus(fields.photo_url)).toBe(404);
    await postUndo(moderator, decision).expect(200);
    expect(await fetchStatus(fields.photo_url)).toBe(200);
  });

  it("is not restored to a profile that has reached the photo limit", async () => {
    const { worker, moderator, fields } = await reportWorkPhoto();
    const decision = await createDecision(moderator, fields, "remove_photo");
    for (let index = 1; index <= MAX_WORK_PHOTO_COUNT; index += 1) {
      await postWorkPhoto(worker, addMilliseconds(server.clock.now(), index));
    }
    expect(getFailure(await postUndo(moderator, decision))).toEqual([409, "decision_conflict"]);
  });

  it("leaves a report on the rest of the profile open when it is removed", async () => {
    const { worker, moderator, fields } = await reportWorkPhoto();
    await postReport(await createUser(server), toTarget("worker", worker)).expect(201);
    await createDecision(moderator, fields, "remove_photo");
    expect((await fetchQueue(moderator)).items).toMatchObject([{ reports: [{ subjects: [] }] }]);
  });
});

describe("a reported order", () => {
  async function reportOrder(role: "client" | "worker") {
    const parties = await createParties(server);
    const id = await createOrder(parties, "accepted", { address: "Bunyodkor 21" });
    const target = toTarget("order", { id });
    await postReport(parties[role], target).expect(201);
    return { ...parties, target, ...(await fetchFirstItem()) };
  }

  it("shows its note and timeline, but no address or phone", async () => {
    const { item, client } = await reportOrder("worker");
    const time = server.clock.now().toISOString();
    expect(item.preview).toMatchObject({ note: "Tap leaks", created_at: time, accepted_at: time });
    expect(JSON.stringify(item)).not.toMatch(new RegExp(`Bunyodkor|${client.phone.slice(1)}`));
  });

  it.each([
    ["worker", "suspend_account"],
    ["client", "suspend_profile"],
  ] as const)("by the %s offers %s", async (role, action) => {
    expect((await reportOrder(role)).item.actions).toEqual(["dismiss", action]);
  });

  it("keeps the client's report open when the client is suspended", async () => {
    const { client, moderator, target } = await reportOrder("worker");
    await postReport(client, target).expect(201);
    await createDecision(moderator, target, "suspend_account");
    expect((await fetchQueue(moderator)).items).toMatchObject([
      { reports: [{ subjects: ["worker"] }] },
    ]);
  });

  it("cannot be reported by a third user", async () => {
    const { target } = await reportOrder("worker");
    const response = await postReport(await createUser(server), target);
    expect(getFailure(response)).toEqual([404, "not_found"]);
  });

  it("gives way to the deleted account of the reported client", async () => {
    const { client, moderator } = await reportOrder("worker");
    await deleteAccount(server, client);
    expect((await fetchQueue(moderator)).items).toMatchObject([
      toTarget("deleted_account", client),
    ]);
  });
});
