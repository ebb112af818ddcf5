import { screen } from "@testing-library/react-native";
import { buildAccount } from "@/test-utils/factories";
import { renderApp } from "@/test-utils/renderApp";
import { emitLayout, listHostAncestors } from "@/test-utils/touches";

it("labels five tabs at a width of 320", async () => {
  await renderApp({ account: buildAccount({ has_worker_profile: true }) });
  const tabs = await screen.findAllByRole("tab");
  const tabList = listHostAncestors(tabs[0]).find((view) => view.props.role === "tablist");

  await emitLayout([tabList], { width: 270, height: 52 });

  expect(tabList).toHaveTextContent("SearchShopsOrdersMy workSettings");
});
