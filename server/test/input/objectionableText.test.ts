import { expect, it } from "vitest";
import { buildWorkerProfile } from "../factories.ts";
import { postReport, toTarget } from "../moderationFactories.ts";
import {
  buildReview,
  createOrder,
  createParties,
  createReview,
  postOrder,
  type Parties,
} from "../orderFactories.ts";
import { getFailure } from "../responses.ts";
import { NEW_SHOP } from "../shopSuggestionFactories.ts";
import { setUpTestServer } from "../testServer.ts";

const OBSCENE_TEXT = "Fucking awful plumbing work";

const server = setUpTestServer();

const REQUESTS = {
  name: ({ client }: Parties) => client.api.patch("/account").send({ display_name: OBSCENE_TEXT }),
  description: ({ worker }: Parties) =>
    worker.api
      .put("/account/worker-profile")
      .send(buildWorkerProfile({ description: OBSCENE_TEXT })),
  note: (parties: Parties) => postOrder(parties, { note: OBSCENE_TEXT }),
  async review(parties: Parties) {
    const review = await buildReview(
      server,
      parties.client,
      await createOrder(parties, "completed"),
    );
    return parties.client.api.post("/reviews").send({ ...review, comment: OBSCENE_TEXT });
  },
  async reply(parties: Parties) {
    const { id } = await createReview(server, parties);
    return parties.worker.api.post(`/reviews/${id}/reply`).send({ text: OBSCENE_TEXT });
  },
  "shop name": ({ client }: Parties) =>
    client.api.post("/shop-suggestions").send({ ...NEW_SHOP, name: OBSCENE_TEXT }),
  "shop address": ({ client }: Parties) =>
    client.api.post("/shop-suggestions").send({ ...NEW_SHOP, address: OBSCENE_TEXT }),
};

it.each(Object.entries(REQUESTS))("refuses an obscene %s", async (_name, sendRequest) => {
  const response = await sendRequest(await createParties(server));
  expect(getFailure(response)).toEqual([422, "objectionable_text"]);
});

it("accepts a report that quotes obscenity", async () => {
  const { client, worker } = await createParties(server);
  const response = await postReport(client, { ...toTarget("worker", worker), text: OBSCENE_TEXT });
  expect(response.status).toBe(201);
});
