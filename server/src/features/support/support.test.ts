import { expect, it } from "vitest";
import { createTestSettings, setUpTestServer } from "../../../test/testServer.ts";

const server = setUpTestServer((databaseUrl) => {
  const settings = createTestSettings(databaseUrl);
  return { settings: { ...settings, mobileApp: { ...settings.mobileApp, minVersion: "1.10.0" } } };
});

it("returns the contact, the operator and the store addresses without a session", async () => {
  const { supportContact, operatorName, mobileApp } = server.context.settings;
  const { body } = await server.api.get("/support").expect(200);
  expect(body).toMatchObject({
    contact: supportContact,
    operator_name: operatorName,
    play_store_url: mobileApp.playStoreUrl,
    app_store_url: mobileApp.appStoreUrl,
  });
});

it.each(["1.9.9", "0.20.0"])("tells app %s to update", async (version) => {
  const { body } = await server.api.get("/account").set("X-App-Version", version).expect(426);
  expect(body.error.code).toBe("update_required");
});

it.each(["1.10.0", "1.10.1", "2.0.0", ""])("serves app %j", async (version) => {
  await server.api.get("/health").set("X-App-Version", version).expect(200);
});

it("tells an outdated app where to update", async () => {
  await server.api.get("/support").set("X-App-Version", "1.0.0").expect(200);
});
