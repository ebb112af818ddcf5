import { screen } from "@testing-library/react-native";
import { getReadableDescription } from "@/features/workers/getReadableDescription";
import { buildAccount, buildWorkerDetails } from "@/test-utils/factories";
import { pressButton, pressControl, renderApp } from "@/test-utils/renderApp";

const CYRILLIC = { language: "uz", script: "cyrillic" } as const;

async function chooseCyrillicInSettings() {
  const account = buildAccount({ ui_lang: "uz" });
  const app = await renderApp({ language: "uz", routes: { "PATCH /account": account } });
  await pressControl("tab", "Sozlamalar");
  await pressButton(/^Til/);
  await pressControl("radio", "Кирилл");
  return app;
}

it("offers both scripts once Uzbek is chosen", async () => {
  await renderApp({ language: null, account: null });
  await pressControl("radio", "Oʻzbekcha");
  await pressControl("radio", "Кирилл");
  expect(screen.getByRole("button", { name: "Давом этиш" })).toBeOnTheScreen();
});

it("stores the script in the account, for SMS", async () => {
  const { api } = await chooseCyrillicInSettings();
  expect(api.listRequests("PATCH /account")[0]?.body).toMatchObject({ ui_script: "cyrillic" });
});

it("names the language in Cyrillic in Settings", async () => {
  await chooseCyrillicInSettings();
  expect(await screen.findByRole("button", { name: /Ўзбекча/ })).toBeOnTheScreen();
});

it("lists places in Cyrillic", async () => {
  await chooseCyrillicInSettings();
  await pressControl("tab", "Қидирув");
  await pressButton(/^Жой:/);
  expect(await screen.findByRole("button", { name: "Чилонзор" })).toBeOnTheScreen();
});

it("converts a translated description", () => {
  const worker = buildWorkerDetails({ description: "Kran oʻrnataman" });
  expect(getReadableDescription(worker, CYRILLIC)).toBe("Кран ўрнатаман");
});

it("keeps a description that was written in Cyrillic", () => {
  const texts = { description: "Sement", original_description: "Цемент, мебель" };
  const worker = buildWorkerDetails({ ...texts, description_lang: "uz" });
  expect(getReadableDescription(worker, CYRILLIC)).toBe("Цемент, мебель");
});

it("keeps a foreign description that has no translation", () => {
  const worker = buildWorkerDetails({ description: "I fix taps", translation_unavailable: true });
  expect(getReadableDescription(worker, CYRILLIC)).toBe("I fix taps");
});
