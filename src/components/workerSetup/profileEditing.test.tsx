import { screen } from "@testing-library/react-native";
import type { OwnWorkerProfile } from "@/api/generated/endpoints";
import { DEFAULT_HOURS } from "@/features/hours/hoursEditing";
import { buildAccount, buildOwnWorkerProfile } from "@/test-utils/factories";
import {
  advanceTime,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from "@/test-utils/renderApp";
import { failWithNetworkError, neverReply } from "@/test-utils/stubApi";

const GET_ROUTE = "GET /account/worker-profile";
const PATCH_ROUTE = "PATCH /account/worker-profile";
const PRICE_LABEL = "Call-out price from, soʻm";
const HOURS = {
  ...DEFAULT_HOURS,
  friday: [{ opens_at: "20:00", closes_at: "02:30" }],
  saturday: [
    { opens_at: "10:05", closes_at: "13:00" },
    { opens_at: "14:00", closes_at: "16:00" },
  ],
  sunday: [{ opens_at: "00:00", closes_at: "24:00" }],
};

async function openSections(overrides: Partial<OwnWorkerProfile> = {}) {
  const profile = buildOwnWorkerProfile({ working_hours: HOURS, ...overrides });
  const { api } = await renderApp({
    account: buildAccount({ has_worker_profile: true }),
    routes: { [GET_ROUTE]: profile, [PATCH_ROUTE]: profile },
  });
  await pressControl("tab", "Settings");
  await pressButton(/orker profile/);
  await screen.findByText("Work area");

  async function saveSection() {
    await pressButton("Save");
    return api.listRequests(PATCH_ROUTE).at(-1)?.body;
  }
  return { api, profile, saveSection };
}

it("sends only the edited field", async () => {
  const { saveSection } = await openSections();
  await pressButton(/^Work area/);
  await pressButton("Increase the radius");
  expect(await saveSection()).toEqual({ area_radius_km: 30 });
});

it("sends nothing when nothing was edited", async () => {
  const { saveSection } = await openSections();
  await pressButton(/^Phone number/);
  expect(await saveSection()).toBeUndefined();
});

it("shows the saved value while the refetch is slow", async () => {
  const { api, profile, saveSection } = await openSections();
  await pressButton(/^Phone number/);
  await pressControl("switch", /Show my phone number/);
  api.routes[PATCH_ROUTE] = { ...profile, show_phone: false };
  api.routes[GET_ROUTE] = neverReply;
  await saveSection();
  await pressButton(/^Phone number/);
  expect(screen.getByRole("switch", { name: /Show my phone number/ })).not.toBeChecked();
});

it("shows a newer value from another phone in an unedited field", async () => {
  const { api, profile } = await openSections();
  api.routes[GET_ROUTE] = { ...profile, price_from: 90_000 };
  await pressButton(/^Price/);
  await advanceTime(0);
  expect(screen.getByLabelText(PRICE_LABEL)).toHaveDisplayValue("90000");
});

it("sends a change that is reverted after a lost response", async () => {
  const { api, saveSection } = await openSections({ show_phone: false });
  api.routes[PATCH_ROUTE] = failWithNetworkError;
  await pressButton(/^Phone number/);
  await pressControl("switch", /Show my phone number/);
  await saveSection();
  await pressControl("switch", /Show my phone number/);
  expect(await saveSection()).toEqual({ show_phone: false });
});

it("marks an English description that is rewritten in Russian as Russian", async () => {
  const { saveSection } = await openSections();
  await pressButton(/^Description/);
  await typeText("About your work", "Устраняю течи, меняю трубы.");
  expect(await saveSection()).toMatchObject({ description_lang: "ru" });
});

it("keeps the confirmed language after a small correction", async () => {
  const description = "Сантехник, электрик, сварка";
  const { saveSection } = await openSections({ description, description_lang: "uz" });
  await pressButton(/^Description/);
  await typeText("About your work", `${description}.`);
  expect(await saveSection()).toMatchObject({ description_lang: "uz" });
});

it("forgets a discarded edit", async () => {
  await openSections();
  await pressButton(/^Price/);
  await typeText(PRICE_LABEL, "50 000");
  await pressButton("Back");
  await pressButton("Discard");
  await pressButton(/^Price/);
  expect(screen.getByLabelText(PRICE_LABEL)).toHaveDisplayValue("");
});

describe("the preview for clients", () => {
  it("follows the typed price", async () => {
    await openSections();
    await pressButton(/^Price/);
    await typeText(PRICE_LABEL, "80 000");
    expect(screen.getByText(/^Call-out from 80,000/)).toBeOnTheScreen();
  });

  it("omits a price that is not a number", async () => {
    await openSections({ price_from: 80_000 });
    await pressButton(/^Price/);
    await typeText(PRICE_LABEL, "8o");
    expect(screen.queryByText(/^Call-out from/)).not.toBeOnTheScreen();
  });

  it("drops the number when the switch hides it", async () => {
    await openSections({ show_phone: true });
    await pressButton(/^Phone number/);
    expect(screen.getByText(/^\+998/)).toBeOnTheScreen();
    await pressControl("switch", /Show my phone number/);
    expect(screen.queryByText(/^\+998/)).not.toBeOnTheScreen();
  });
});

describe("hours", () => {
  async function openDay(weekday: string) {
    const sections = await openSections();
    await pressButton(/^Working hours/);
    await pressButton(new RegExp(`^${weekday}`));
    return async () => {
      await pressButton("Done");
      return sections.saveSection();
    };
  }

  it("sends only the edited day", async () => {
    const saveDay = await openDay("Monday");
    await pressButton("Until 18:00");
    await pressControl("radio", "20");
    await pressControl("radio", ":30");
    expect(await saveDay()).toEqual({
      working_hours: { monday: [{ opens_at: "09:00", closes_at: "20:30" }] },
    });
  });

  it.each([
    ["Friday", HOURS.friday],
    ["Saturday", HOURS.saturday],
    ["Sunday", HOURS.sunday],
  ])("copies the hours of %s to another day unchanged", async (weekday, tuesday) => {
    const saveDay = await openDay(weekday);
    await pressControl("checkbox", "Tue");
    expect(await saveDay()).toEqual({ working_hours: { tuesday } });
  });

  it("adds a lunch break", async () => {
    const saveDay = await openDay("Monday");
    await pressButton("Add a break");
    expect(await saveDay()).toEqual({
      working_hours: {
        monday: [
          { opens_at: "09:00", closes_at: "13:00" },
          { opens_at: "14:00", closes_at: "18:00" },
        ],
      },
    });
  });

  it("refuses a range without a length", async () => {
    await openDay("Monday");
    await pressButton("Until 18:00");
    await pressControl("radio", "09");
    expect(screen.getByRole("button", { name: "Done" })).toBeDisabled();
  });

  it("refuses a week without a working day", async () => {
    const saveDay = await openDay("Monday");
    await pressControl("radio", "Day off");
    await pressControl("checkbox", "All working days");
    expect(await saveDay()).toBeUndefined();
    expect(screen.getByText("Choose at least one working day.")).toBeOnTheScreen();
  });

  it("restores the schedule after another mode was tried", async () => {
    await openSections();
    await pressButton(/^Working hours/);
    await pressControl("radio", "24/7");
    await pressControl("radio", "By day");
    expect(screen.getByText("20:00–02:30")).toBeOnTheScreen();
  });
});
