import { expect, it } from "vitest";
import { readConfiguration } from "./configuration.ts";

const REQUIRED_VARIABLES = {
  DATABASE_URL: "mysql://yaqin:password@127.0.0.1:3306/yaqin_usta",
  SECRET: "0123456789abcdef0123456789abcdef",
  KANNEL_URL: "http://127.0.0.1:13013",
  KANNEL_USERNAME: "yaqin",
  KANNEL_PASSWORD: "password",
  SMS_SENDER: "YaqinUsta",
  PHOTO_DIRECTORY: "/var/lib/yaqin-usta/photos",
  TRUSTED_PROXY_COUNT: "1",
  SUPPORT_CONTACT: "support@example.com",
};

const readWithOverrides = (overrides: NodeJS.ProcessEnv) =>
  readConfiguration({ ...REQUIRED_VARIABLES, ...overrides });

it("defaults to loopback, Uzbek numbers, no metrics, no translator and no Redis", () => {
  expect(readWithOverrides({})).toMatchObject({
    host: "127.0.0.1",
    settings: { smsCountries: ["UZ"] },
    metricsPort: null,
    translator: null,
    redisUrl: null,
  });
});

it.each(Object.keys(REQUIRED_VARIABLES))("names %s when it is blank", (name) => {
  expect(() => readWithOverrides({ [name]: " " })).toThrow(`${name}: is required`);
});

it.each([
  ["Example LLC", "Example LLC"],
  [undefined, null],
])("reads the OPERATOR_NAME %s", (value, expectedName) => {
  expect(readWithOverrides({ OPERATOR_NAME: value }).settings.operatorName).toBe(expectedName);
});

it("names every missing variable at once", () => {
  expect(() => readConfiguration({})).toThrow(/DATABASE_URL.*SECRET.*KANNEL_URL/s);
});

it.each([
  ["DATABASE_URL", "postgres://127.0.0.1/yaqin_usta"],
  ["DATABASE_URL", "mysql://root@127.0.0.1:3306/"],
  ["SECRET", "short"],
  ["KANNEL_URL", "127.0.0.1:13013"],
  ["KANNEL_URL", "http://user:password@127.0.0.1:13013"],
  ["PORT", "65536"],
  ["TRUSTED_PROXY_COUNT", "true"],
  ["SMS_COUNTRIES", "UZB"],
  ["SMS_DAILY_BUDGET", "0"],
  ["LOG_LEVEL", "verbose"],
  ["REDIS_URL", "127.0.0.1:6379"],
])("names %s when it is %s", (name, value) => {
  expect(() => readWithOverrides({ [name]: value })).toThrow(`${name}: `);
});

it("keeps an invalid value out of the message", () => {
  expect(() => readWithOverrides({ DATABASE_URL: "mysql:/root:hunter2@db" })).toThrow(
    expect.objectContaining({ message: expect.not.stringContaining("hunter2") }),
  );
});

it("reads a country list with spaces and lower case", () => {
  expect(readWithOverrides({ SMS_COUNTRIES: "uz, kz" }).settings.smsCountries).toEqual([
    "UZ",
    "KZ",
  ]);
});

it("applies the daily SMS budget", () => {
  const { rateLimits } = readWithOverrides({ SMS_DAILY_BUDGET: "200" }).settings;
  expect(rateLimits.smsBudget.points).toBe(200);
  expect(rateLimits.orderSmsBudget.points).toBe(40);
});

it("requires a model with a translator address", () => {
  expect(() => readWithOverrides({ TRANSLATOR_URL: "http://127.0.0.1:8080" })).toThrow(
    "TRANSLATOR_MODEL: is required",
  );
});

it("requires credentials with a bucket", () => {
  expect(() => readWithOverrides({ S3_BUCKET_URL: "http://127.0.0.1:8333/photos" })).toThrow(
    "S3_ACCESS_KEY_ID: is required",
  );
});
