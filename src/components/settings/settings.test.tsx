import { screen } from "@testing-library/react-native";
import { readStoredSlice } from "@/test-utils/appLifecycle";
import { createFakeDevice } from "@/test-utils/createFakeDevice";
import { buildAccount } from "@/test-utils/factories";
import { advanceTime, pressButton, pressControl, typeText } from "@/test-utils/renderApp";
import { failWithNetworkError, neverReply, type StubRoutes } from "@/test-utils/stubApi";
import { openSettings } from "@/test-utils/userFlows";

it("has no Reports row for an ordinary user", async () => {
  await openSettings();
  await screen.findByRole("button", { name: "Hidden" });
  expect(screen.queryByRole("button", { name: "Reports" })).toBeNull();
});

it("stores the chosen appearance", async () => {
  const { device } = await openSettings();
  await pressButton(/^Appearance/);
  await pressControl("radio", "Dark");

  expect(await readStoredSlice(device, "preferences")).toMatchObject({ appearance: "dark" });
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

  describe("that the phone blocks", () => {
    async function requestAccess() {
      const device = createFakeDevice();
      device.notifications.getPermission.mockResolvedValue("blocked");
      device.notifications.requestPermission.mockResolvedValue("blocked");
      await openSettings({ device });
      await pressButton(/Not allowed on this phone/);
      await pressButton("Open settings");
      return device;
    }

    it("link to system settings", async () => {
      const device = await requestAccess();

      expect(device.openSystemSettings).toHaveBeenCalled();
    });

    it("follow a permission that is granted there", async () => {
      const device = await requestAccess();

      device.notifications.getPermission.mockResolvedValue("granted");
      await device.leaveAndReturn();

      expect(screen.queryByText(/doesn’t allow notifications/)).toBeNull();
    });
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

describe("the privacy text", () => {
  it("names the server's operator", async () => {
    await openSettings({ routes: { "GET /support": { operator_name: "Example LLC" } } });
    await pressButton("Privacy and rules");
    expect(await screen.findByText(/is run by Example LLC/)).toBeOnTheScreen();
  });

  it("is readable without the network", async () => {
    await openSettings({ routes: { "GET /support": failWithNetworkError } });
    await pressButton("Privacy and rules");
    expect(await screen.findByText("Deleting your account")).toBeOnTheScreen();
    expect(screen.queryByText("Who runs the service")).toBeNull();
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
