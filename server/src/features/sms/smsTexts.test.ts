import { expect, it } from "vitest";
import { setUpTestServer } from "../../../test/testServer.ts";
import { formatSmsText } from "./smsTexts.ts";

const MAX_UCS2_LENGTH = 70;
const NAMES = ["sign_in", "account_deletion", "order_requested", "order_cancelled"] as const;

const server = setUpTestServer();

it.each([
  { language: "uz", script: "latin" },
  { language: "uz", script: "cyrillic" },
  { language: "ru", script: "latin" },
  { language: "en", script: "latin" },
] as const)("fits each text in $language ($script) into one SMS", (reader) => {
  const lengths = NAMES.map((name) => formatSmsText(name, reader, "123456").length);
  expect(Math.max(...lengths)).toBeLessThanOrEqual(MAX_UCS2_LENGTH);
});

it("sends a sign-in code in Uzbek Cyrillic", async () => {
  const phone = "+998901234567";
  await server.api
    .post("/auth/otp/request")
    .set("Accept-Language", "uz")
    .send({ phone, script: "cyrillic" });
  expect(server.smsGateway.listMessages(phone)[0]?.text).toMatch(
    /^Yaqin Usta тасдиқлаш коди: \d{6}/,
  );
});
