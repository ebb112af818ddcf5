import { screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import { buildAccount } from "@/test-utils/factories";
import { pressControl, renderApp } from "@/test-utils/renderApp";
import { emitLayout, listHostAncestors } from "@/test-utils/touches";

/** Lays out the name in the account card of Settings, which has a 17 pt font. */
async function layOutName(name: string, width: number, fontScale = 1) {
  jest.spyOn(Dimensions, "get").mockReturnValue({ width: 390, height: 844, scale: 2, fontScale });
  await renderApp({ account: buildAccount({ display_name: name }) });
  await pressControl("tab", "Settings");
  const [, container] = listHostAncestors(await screen.findByText(name));
  await emitLayout([container], { width, height: 22 });
  return screen.getByText(name);
}

afterEach(() => jest.restoreAllMocks());

it("keeps the font size of a name whose words fit", async () => {
  expect(await layOutName("Abdurahmon Karimov-Tursunov", 120)).toHaveStyle({ fontSize: 17 });
});

it("shrinks a name until its longest word fits", async () => {
  expect(await layOutName("Ali Muhammadyusufxojayev", 200)).toHaveStyle({ fontSize: 15 });
});

it("shrinks a name of wide letters further", async () => {
  expect(await layOutName("Ali MUHAMMADJONOVA", 180)).toHaveStyle({ fontSize: 14 });
});

it("allows for the phone's text size", async () => {
  expect(await layOutName("Ali Muhammadyusufxojayev", 230, 1.25)).toHaveStyle({ fontSize: 14 });
});

it("truncates a name that would become illegible", async () => {
  expect(await layOutName("Ali Muhammadyusufxojayev", 120)).toHaveProp("numberOfLines", 1);
});
