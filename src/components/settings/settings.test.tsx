import { screen } from "@testing-library/react-native";
import { createFakeDevice } from "@/test-utils/createFakeDevice";
import { buildAccount } from "@/test-utils/factories";
import { getSocket } from "@/test-utils/fakeSocket";
import {
  advanceTime,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from "@/test-utils/renderApp";
import {
  failWithNetworkError,
  neverReply,
  replyWithError,
  type StubRoutes,
} from "@/test-utils/stubApi";

async function openSettings(options: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp(options);
  await pressControl("tab", "Settings");
  return app;
}

it("has no Reports row for an ordinary user", async () => {
  await openSettings();
  await screen.findByRole("button", { name: "Hidden" });
  expect(screen.queryByRole("button", { name: "Reports" })).toBeNull();
});

it("stores the chosen appearance", async () => {
  const { device } = await openSettings();
  await pressButton(/^Appearance/);
  await pressControl("radio", "Dark");
  await advanceTime(1000);
  expect(JSON.parse(device.storedValues.get("state:preferences")!).state.appearance).toBe("dark");
});

it.each(["Version 1.0.0", "© OpenStreetMap contributors"])("shows %s under About", async (text) => {
  await openSettings();
  await pressButton("About");
  expect(await screen.findByText(text)).toBeOnTheScreen();
});

describe("the name sheet", () => {
  async function submitName(name: string, reply: StubRoutes[string]) {
    const { api } = await openSettings({ routes: { "PATCH /account": reply } });
    await pressButton(/Madina/);
    api.routes["GET /account"] = neverReply;
    await typeText("Your name", name);
    await pressButton("Save");
  }

  it("shows the saved name without waiting for a refetch", async () => {
    await submitName("Dilnoza", buildAccount({ display_name: "Dilnoza" }));
    await advanceTime(1000);
    expect(await screen.findByRole("button", { name: /Dilnoza/ })).toBeOnTheScreen();
  });

  it("does not save an unedited name over a newer one", async () => {
    const { api } = await openSettings({ routes: { "PATCH /account": buildAccount() } });
    await pressButton(/Madina/);
    await pressButton("Save");
    expect(api.listRequests("PATCH /account")).toEqual([]);
  });

  it("keeps the typed name after a failure", async () => {
    await submitName("Dilnoza", failWithNetworkError);
    await screen.findByText(/Check your internet connection/);
    expect(screen.getByDisplayValue("Dilnoza")).toBeOnTheScreen();
  });
});

describe("notifications", () => {
  it("asks for the permission when they are switched on", async () => {
    const device = createFakeDevice();
    device.notifications.getPermission.mockResolvedValue("askable");
    await openSettings({
      device,
      account: buildAccount({ notifications_enabled: false }),
      routes: { "PATCH /account": buildAccount() },
    });
    await pressButton(/^Notifications/);
    await pressControl("switch", /Order updates/);
    expect(device.notifications.requestPermission).toHaveBeenCalledTimes(1);
  });

  it("follows a permission that is granted in system settings", async () => {
    const device = createFakeDevice();
    device.notifications.getPermission.mockResolvedValue("blocked");
    device.notifications.requestPermission.mockResolvedValue("blocked");
    await openSettings({ device });
    await pressButton(/Not allowed on this phone/);
    await pressButton("Open settings");
    expect(device.openSystemSettings).toHaveBeenCalled();
    device.notifications.getPermission.mockResolvedValue("granted");
    await device.leaveAndReturn();
    expect(screen.queryByText(/doesn’t allow notifications/)).toBeNull();
  });

  it("prompts again after Back on Android's first prompt", async () => {
    const device = createFakeDevice();
    device.notifications.getPermission.mockResolvedValue("blocked");
    await openSettings({ device });
    await pressButton(/Not allowed on this phone/);
    await pressButton("Open settings");
    expect(device.notifications.requestPermission).toHaveBeenCalled();
    expect(device.openSystemSettings).not.toHaveBeenCalled();
  });

  it("keeps the switch on when saving fails", async () => {
    await openSettings({ routes: { "PATCH /account": failWithNetworkError } });
    await pressButton(/^Notifications/);
    await pressControl("switch", /Order updates/);
    await screen.findByText(/Check your internet connection/);
    expect(screen.getByRole("switch")).toBeChecked();
  });
});

describe("support", () => {
  const routes = { "GET /support": { contact: "help@usta.example" } };

  it("opens the configured contact", async () => {
    const { device } = await openSettings({ routes });
    await pressButton("Support");
    await pressButton("Contact support");
    expect(device.openUrl).toHaveBeenCalledWith("mailto:help@usta.example");
  });

  it("says so when no app opens the contact", async () => {
    const { device } = await openSettings({ routes });
    device.openUrl.mockRejectedValue(new Error("no handler for mailto:"));
    await pressButton("Support");
    await pressButton("Contact support");
    expect(await screen.findByText("Couldn’t open help@usta.example")).toBeOnTheScreen();
  });
});

describe("account deletion", () => {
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
    api.routes["GET /account"] = replyWithError(401, "unauthenticated");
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
    api.routes["GET /account"] = replyWithError(401, "unauthenticated");
    await device.leaveAndReturn();
    await advanceTime(0);
    await advanceTime(2000);
    expect(await screen.findByText("Your account has been deleted")).toBeOnTheScreen();
  });

  it("does not confirm when the session had already expired", async () => {
    await submitCode(replyWithError(401, "unauthenticated"));
    await screen.findByText("Your phone number");
    expect(screen.queryByText("Your account has been deleted")).toBeNull();
  });
});
