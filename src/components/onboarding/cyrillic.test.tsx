import { screen } from "@testing-library/react-native";
import { buildAccount, buildPage, buildPlace } from "@/test-utils/factories";
import { pressButton, pressControl, renderApp } from "@/test-utils/renderApp";

async function chooseCyrillicInSettings() {
  const account = buildAccount({ ui_lang: "uz" });
  const places = [buildPlace(), buildPlace({ id: "mirobod", name_uz: "Mirobod" })];
  const app = await renderApp({
    language: "uz",
    routes: { "GET /places": buildPage(places), "PATCH /account": account },
  });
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

describe("the place list", () => {
  async function openPlaces() {
    await chooseCyrillicInSettings();
    await pressControl("tab", "Қидирув");
    await pressButton(/^Жой:/);
  }

  it("is in Cyrillic", async () => {
    await openPlaces();

    expect(await screen.findByRole("button", { name: "Чилонзор" })).toBeOnTheScreen();
  });

  it("follows the Cyrillic alphabet", async () => {
    await openPlaces();

    const [firstPlace] = await screen.findAllByRole("button", { name: /^(Чилонзор|Миробод)$/ });
    expect(firstPlace).toHaveTextContent("Миробод");
  });
});
