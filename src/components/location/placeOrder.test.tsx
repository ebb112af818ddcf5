import { screen } from "@testing-library/react-native";
import { buildAccount, buildPage, buildPlace } from "@/test-utils/factories";
import { pressButton, pressControl, renderApp } from "@/test-utils/renderApp";

it("orders places by the Cyrillic alphabet when they are shown in it", async () => {
  const places = [buildPlace(), buildPlace({ id: "mirobod", name_uz: "Mirobod" })];
  await renderApp({
    language: "uz",
    routes: { "GET /places": buildPage(places), "PATCH /account": buildAccount({ ui_lang: "uz" }) },
  });
  await pressControl("tab", "Sozlamalar");
  await pressButton(/^Til/);
  await pressControl("radio", "Кирилл");
  await pressControl("tab", "Қидирув");
  await pressButton(/^Жой:/);

  const [firstPlace] = await screen.findAllByRole("button", { name: /^(Чилонзор|Миробод)$/ });
  expect(firstPlace).toHaveTextContent("Миробод");
});
