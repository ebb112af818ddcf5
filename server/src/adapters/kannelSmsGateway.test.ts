import { expect, it } from "vitest";
import { KANNEL_ACCEPTED, startHttpStub, type StubResponse } from "../../test/faults/httpStub.ts";
import { createKannelSmsGateway } from "./kannelSmsGateway.ts";

async function sendThroughStub(response: StubResponse) {
  const { url, requests } = await startHttpStub(() => response);
  const gateway = createKannelSmsGateway({ url, username: "u", password: "p&=+", sender: "Yaqin" });
  await gateway.sendSms("+998901234567", "Ваш код: 123456 & to=1");
  return requests;
}

it("sends the text as UCS-2 with a validity period", async () => {
  const [request] = await sendThroughStub(KANNEL_ACCEPTED);
  expect(request!.url.pathname).toBe("/cgi-bin/sendsms");
  expect(Object.fromEntries(request!.url.searchParams)).toEqual({
    username: "u",
    password: "p&=+",
    from: "Yaqin",
    to: "+998901234567",
    text: "Ваш код: 123456 & to=1",
    coding: "2",
    charset: "UTF-8",
    validity: "10",
  });
});

it("accepts a message that Kannel queues", async () => {
  expect(await sendThroughStub({ status: 202, body: "3: Queued for later delivery" })).toHaveLength(
    1,
  );
});

it.each([
  [403, "Authorization failed for sendsms"],
  [503, "Temporal failure, try again later."],
  [200, "A page of another server"],
])("rejects on HTTP %i", async (status, body) => {
  await expect(sendThroughStub({ status, body })).rejects.toThrow(`HTTP ${status}`);
});
