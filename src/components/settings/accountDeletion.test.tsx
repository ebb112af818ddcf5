import { screen } from "@testing-library/react-native";
import { closeApp } from "@/test-utils/appLifecycle";
import { getSocket } from "@/test-utils/fakeSocket";
import { advanceTime, pressButton, renderApp, typeText } from "@/test-utils/renderApp";
import { failWithNetworkError, replyWithError, type StubRoutes } from "@/test-utils/stubApi";
import { openSettings } from "@/test-utils/userFlows";

const UNAUTHENTICATED = replyWithError(401, "unauthenticated");

async function submitWord(word: string, reply: StubRoutes[string] = null) {
  const app = await openSettings({
    routes: { "POST /auth/otp/request": null, "DELETE /account": reply },
  });
  await pressButton("Delete account");
  await typeText("Type DELETE to confirm", word);
  await pressButton("Get the code");
  return app;
}

async function submitCode(reply: StubRoutes[string]) {
  const app = await submitWord("delete", reply);
  await typeText("Digit of the code", "481516");
  await pressButton("Delete permanently");
  return app;
}

it("sends no code without the confirmation word", async () => {
  const { api } = await submitWord("yes");
  await screen.findByText("Type the word DELETE.");
  expect(api.listRequests("POST /auth/otp/request")).toHaveLength(0);
});

it("asks for an SMS that names the deletion", async () => {
  const { api } = await submitWord("delete");

  expect(api.listRequests("POST /auth/otp/request")).toMatchObject([
    { body: { purpose: "account_deletion" } },
  ]);
});

it("does not submit an autofilled code by itself", async () => {
  const { api } = await submitWord("delete");
  await typeText("Digit of the code", "481516");
  await advanceTime(1000);
  expect(api.listRequests("DELETE /account")).toHaveLength(0);
});

it("stays signed in after a wrong code", async () => {
  const { device } = await submitCode(replyWithError(422, "wrong_code", { attempts_left: 4 }));
  await screen.findByText("That code is wrong. 4 attempts left.");
  expect(device.storedValues.has("token")).toBe(true);
});

it("confirms the deletion", async () => {
  await submitCode(null);
  expect(await screen.findByText("Your account has been deleted")).toBeOnTheScreen();
});

it("deletes the token", async () => {
  const { device } = await submitCode(null);
  await screen.findByText("Your phone number");
  expect(device.storedValues.has("token")).toBe(false);
});

it("confirms when the server closes the socket before it replies", async () => {
  const { api } = await submitCode(
    () => new Promise<null>((resolve) => setTimeout(resolve, 2000, null)),
  );
  api.routes["GET /account"] = UNAUTHENTICATED;
  getSocket().active = false;
  await getSocket().receive("disconnect", "io server disconnect");
  await advanceTime(0);
  await advanceTime(2000);
  expect(await screen.findByText("Your account has been deleted")).toBeOnTheScreen();
});

it("confirms when another request gets a 401 before the reply", async () => {
  const { api, device } = await submitCode(
    () => new Promise<null>((resolve) => setTimeout(resolve, 2000, null)),
  );
  api.routes["GET /account"] = UNAUTHENTICATED;
  await device.leaveAndReturn();
  await advanceTime(0);
  await advanceTime(2000);
  expect(await screen.findByText("Your account has been deleted")).toBeOnTheScreen();
});

it("does not confirm when the session had already expired", async () => {
  await submitCode(UNAUTHENTICATED);
  await screen.findByText("Your phone number");
  expect(screen.queryByText("Your account has been deleted")).toBeNull();
});

describe("a deletion whose response is lost", () => {
  it("is confirmed by the 401 of its retry", async () => {
    const { api } = await submitCode(failWithNetworkError);
    api.routes["DELETE /account"] = UNAUTHENTICATED;
    await pressButton("Delete permanently");
    expect(await screen.findByText("Your account has been deleted")).toBeOnTheScreen();
  });

  it("is confirmed after a restart", async () => {
    const { device } = await submitCode(failWithNetworkError);
    await closeApp();
    await renderApp({ device, routes: { "GET /account": UNAUTHENTICATED } });
    expect(await screen.findByText("Your account has been deleted")).toBeOnTheScreen();
  });

  it("is not confirmed once the account has answered again", async () => {
    const { api, device } = await submitCode(failWithNetworkError);
    await device.leaveAndReturn();
    await advanceTime(1000);
    api.routes["GET /account"] = UNAUTHENTICATED;
    await device.leaveAndReturn();
    expect(await screen.findByText(/Your session has ended/)).toBeOnTheScreen();
  });
});
