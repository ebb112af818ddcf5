import { screen } from "@testing-library/react-native";
import { openProfile } from "@/test-utils/openProfile";
import { pressButton, typeText } from "@/test-utils/renderApp";
import { replyWithError } from "@/test-utils/stubApi";

it("shows the text filter's refusal of an address at the address", async () => {
  const { api } = await openProfile();
  api.routes["POST /orders"] = replyWithError(422, "objectionable_text", { field: "address" });
  await pressButton("Record order");
  await pressButton("Record order");
  await screen.findByText(/^Remove the rude words/);
  await typeText("Address", "Qatortol 14");
  expect(screen.queryByText(/^Remove the rude words/)).toBeNull();
});
