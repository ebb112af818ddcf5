import { installPolyfills } from "./installPolyfills";

const originalAbort = AbortSignal.abort;

afterEach(() => {
  AbortSignal.abort = originalAbort;
});

it("adds a missing AbortSignal.abort", () => {
  Object.assign(AbortSignal, { abort: undefined });
  installPolyfills();
  expect(AbortSignal.abort().aborted).toBe(true);
});

it("keeps the runtime's own AbortSignal.abort", () => {
  const abort = jest.fn();
  AbortSignal.abort = abort;
  installPolyfills();
  expect(AbortSignal.abort).toBe(abort);
});
