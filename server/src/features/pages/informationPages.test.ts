import { expect, it, vi } from "vitest";
import { setUpTestServer } from "../../../test/testServer.ts";
import { LEGAL_TEXTS } from "../../legal/legalTexts.ts";

const server = setUpTestServer();

it.each(["uz", "uz-Cyrl", "ru", "en"] as const)(
  "shows the app's whole privacy text in %s",
  async (lang) => {
    const { text } = await server.api.get("/privacy").query({ lang }).expect(200);
    for (const { title, body } of Object.values(LEGAL_TEXTS[lang])) {
      const paragraphs = body.replace("{{name}}", "Example LLC").split("\n");
      for (const line of [title, ...paragraphs]) expect(text).toContain(`>${line}<`);
    }
  },
);

it("leaves out the operator's section without OPERATOR_NAME", async () => {
  vi.spyOn(server.context.settings, "operatorName", "get").mockReturnValue(null);
  const { text } = await server.api.get("/privacy?lang=en").expect(200);
  expect(text).not.toContain(LEGAL_TEXTS.en.operator.title);
});

it.each(["/privacy", "/help", "/delete-account"])("serves %s without a script", async (path) => {
  const { text } = await server.api.get(path).expect(200).expect("Content-Type", /html/);
  expect(text).not.toContain("<script");
});

it.each([
  ["", "ru"],
  ["?lang=en", "en"],
  ["?lang=uz-Cyrl", "uz-Cyrl"],
  ["?lang=de", "ru"],
])("answers a Russian browser's /help%s in %s", async (query, expectedLanguage) => {
  const { text } = await server.api.get(`/help${query}`).set("Accept-Language", "ru-RU");
  expect(text).toContain(`<html lang="${expectedLanguage}">`);
});

it.each([
  ["uz-Cyrl-UZ,uz;q=0.9", "uz-Cyrl"],
  ["uz-UZ,uz-Cyrl;q=0.9", "uz"],
  ["ru,uz-Cyrl;q=0.9", "ru"],
])("answers Accept-Language: %s in %s", async (header, expectedLocale) => {
  const { text } = await server.api.get("/help").set("Accept-Language", header);
  expect(text).toContain(`<html lang="${expectedLocale}">`);
});

it("answers an internal error with a page that does not quote it", async () => {
  vi.spyOn(server.context.settings, "supportContact", "get").mockImplementation(() => {
    throw new Error("internal detail");
  });
  const { text } = await server.api.get("/help?lang=en").expect(500);
  expect(text).toContain("The page didn’t open");
  expect(text).not.toContain("internal detail");
});

it("shows a failure in the locale of the link", async () => {
  const { text } = await server.api.get("/w/unknown?lang=ru").expect(404);
  expect(text).toContain("Такой страницы нет");
});

it.each([
  ["help@example.com", 'href="mailto:help@example.com"'],
  ["+998 71 200 00 00", 'href="tel:+998712000000"'],
  ["https://example.com/help", 'href="https://example.com/help"'],
  ["javascript:<b>", "<strong>javascript:&lt;b&gt;</strong>"],
])("shows the support contact %s", async (contact, expectedMarkup) => {
  server.context.settings.supportContact = contact;
  expect((await server.api.get("/help")).text).toContain(expectedMarkup);
});
