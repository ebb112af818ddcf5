import { act, fireEvent, screen } from "@testing-library/react-native";
import { createFakeDevice } from "@/test-utils/createFakeDevice";
import { buildAccount } from "@/test-utils/factories";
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

const SIGN_IN_RESULT = { token: "new-token", user: buildAccount() };

async function requestCode(routes: StubRoutes = {}, phone = "+998 90 123 45 67") {
  const app = await renderApp({
    account: null,
    routes: { "POST /auth/otp/request": null, "GET /account": buildAccount(), ...routes },
  });
  await typeText("Phone number", phone);
  await pressButton("Get the code");
  return app;
}

describe("the language picker", () => {
  it("preselects the device's language", async () => {
    await renderApp({
      account: null,
      language: null,
      device: { ...createFakeDevice(), languages: ["de", "ru"] },
    });
    expect(await screen.findByRole("radio", { name: "Русский", checked: true })).toBeOnTheScreen();
  });

  it("leads to sign-in in the chosen language", async () => {
    await renderApp({ account: null, language: null });
    await pressControl("radio", "Oʻzbekcha");
    await pressButton("Davom etish");
    expect(await screen.findByText("Telefon raqamingiz")).toBeOnTheScreen();
  });

  it("discards a token that survived a reinstall", async () => {
    const { device } = await renderApp({ language: null });
    await screen.findByText("Choose your language");
    expect(device.storedValues.has("token")).toBe(false);
  });
});

describe("the phone screen", () => {
  it("sends the number in E.164 form", async () => {
    const { api } = await requestCode({}, "8 90 123 45 67");
    expect(api.listRequests("POST /auth/otp/request")[0].body).toMatchObject({
      phone: "+998901234567",
    });
  });

  it("explains an incomplete number", async () => {
    await requestCode({}, "+998 90 12");
    expect(await screen.findByText(/Enter a full number/)).toBeOnTheScreen();
  });

  it("says how long to wait after too many requests", async () => {
    await requestCode({
      "POST /auth/otp/request": replyWithError(429, "rate_limited", { retry_after_seconds: 1500 }),
    });
    expect(await screen.findByText(/Try again in 25 minutes/)).toBeOnTheScreen();
  });

  it("keeps the number after a timeout", async () => {
    await requestCode({ "POST /auth/otp/request": neverReply });
    await advanceTime(15_000);
    expect(await screen.findByText(/too slow/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Phone number")).toHaveDisplayValue("+998 90 123 45 67");
  });
});

describe("the code screen", () => {
  it("stores the token after an autofilled code", async () => {
    const { device } = await requestCode({ "POST /auth/otp/verify": SIGN_IN_RESULT });
    await typeText("Digit of the code", "481516");
    await screen.findByText("What needs fixing?");
    expect(device.storedValues.get("token")).toBe("new-token");
  });

  it("submits a code that is typed digit by digit", async () => {
    const { api } = await requestCode({ "POST /auth/otp/verify": SIGN_IN_RESULT });
    const cells = await screen.findAllByLabelText("Digit of the code");
    for (const [index, cell] of cells.entries())
      await act(async () => fireEvent.changeText(cell, "481516"[index]));
    await screen.findByText("What needs fixing?");
    expect(api.listRequests("POST /auth/otp/verify")).toMatchObject([{ body: { code: "481516" } }]);
  });

  it("submits once when autofill types the digits into one cell", async () => {
    const { api } = await requestCode({ "POST /auth/otp/verify": SIGN_IN_RESULT });
    for (const text of ["4", "48", "481", "4815", "48151", "481516"])
      await typeText("Digit of the code", text);
    await screen.findByText("What needs fixing?");
    expect(api.listRequests("POST /auth/otp/verify")).toMatchObject([{ body: { code: "481516" } }]);
  });

  it.each(["481 516", " 481516", "Ваш код Yaqin Usta: 481516. Никому его не сообщайте."])(
    "submits the pasted text %j",
    async (text) => {
      const { api } = await requestCode({ "POST /auth/otp/verify": SIGN_IN_RESULT });
      await typeText("Digit of the code", text);
      await screen.findByText("What needs fixing?");
      expect(api.listRequests("POST /auth/otp/verify")).toMatchObject([
        { body: { code: "481516" } },
      ]);
    },
  );

  it("opens again after Back without a second SMS", async () => {
    const { api } = await requestCode();
    await pressButton("Change number");
    await pressButton("Get the code");
    expect(await screen.findByText("Enter the code")).toBeOnTheScreen();
    expect(api.listRequests("POST /auth/otp/request")).toHaveLength(1);
  });

  async function restartAfterRequest(minuteCount: number) {
    const { device } = await requestCode();
    await advanceTime(minuteCount * 60_000);
    screen.unmount();
    await renderApp({ device, account: null });
    await advanceTime(1000);
  }

  it("opens again after a restart", async () => {
    await restartAfterRequest(1);
    expect(await screen.findByText("Enter the code")).toBeOnTheScreen();
  });

  it("stays closed after a restart once the code has expired", async () => {
    await restartAfterRequest(10);
    await screen.findByText("Your phone number");
    expect(screen.queryByText("Enter the code")).toBeNull();
  });

  it("opens for an SMS that arrives although its request failed", async () => {
    await requestCode({ "POST /auth/otp/request": replyWithError(503, "sms_unavailable") });
    await pressButton("I already have a code");
    expect(await screen.findByText("Enter the code")).toBeOnTheScreen();
  });

  it("offers to resend at once after the last attempt", async () => {
    await requestCode({
      "POST /auth/otp/verify": replyWithError(422, "wrong_code", { attempts_left: 0 }),
    });
    await typeText("Digit of the code", "000000");
    await screen.findByText(/Too many wrong codes/);
    expect(screen.getByRole("button", { name: "Resend the code" })).toBeOnTheScreen();
  });

  it("shows the attempts left after a wrong code", async () => {
    await requestCode({
      "POST /auth/otp/verify": replyWithError(422, "wrong_code", { attempts_left: 4 }),
    });
    await typeText("Digit of the code", "000000");
    expect(await screen.findByText("That code is wrong. 4 attempts left.")).toBeOnTheScreen();
  });

  it("sends the same code again after a network failure", async () => {
    const { api } = await requestCode({ "POST /auth/otp/verify": failWithNetworkError });
    await typeText("Digit of the code", "481516");
    await pressButton("Try again");
    expect(api.listRequests("POST /auth/otp/verify")[1].body).toMatchObject({ code: "481516" });
  });

  it("offers to resend at once when the code has expired", async () => {
    await requestCode({ "POST /auth/otp/verify": replyWithError(422, "code_expired") });
    await typeText("Digit of the code", "481516");
    await screen.findByText(/That code has expired/);
    expect(screen.getByRole("button", { name: "Resend the code" })).toBeOnTheScreen();
  });

  it("offers to resend only after 60 seconds", async () => {
    await requestCode();
    await screen.findByText("Enter the code");
    await advanceTime(58_000);
    expect(screen.queryByText("Resend the code")).toBeNull();
    await advanceTime(2000);
    expect(screen.getByRole("button", { name: "Resend the code" })).toBeOnTheScreen();
  });
});

describe("profile setup", () => {
  it("opens for an account that has no name", async () => {
    await renderApp({ account: buildAccount({ display_name: null }) });
    expect(await screen.findByText("What’s your name?")).toBeOnTheScreen();
  });

  it("refuses a name of one character", async () => {
    await renderApp({ account: buildAccount({ display_name: null }) });
    await typeText("Your name", " M ");
    await pressButton("Continue");
    expect(await screen.findByText("Enter at least 2 characters.")).toBeOnTheScreen();
  });
});
