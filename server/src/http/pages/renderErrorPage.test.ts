import { expect, it } from "vitest";
import { renderErrorPage } from "./renderErrorPage.ts";

it.each([
  ["GET", 500, true],
  ["GET", 404, false],
  ["POST", 500, false],
])("offers a retry of a %s that failed with %i: %s", (method, status, expected) => {
  expect(renderErrorPage(method, status, "en").includes('href="">Try again<')).toBe(expected);
});
