import { act, renderHook } from "@testing-library/react-native";
import { ToastProvider, useCurrentToast, useShowToast } from "./ToastProvider";

jest.mock("@/store/hooks", () => ({ useAppSelector: () => "test-token" }));

function renderToast(message: string) {
  const { result } = renderHook(() => ({ showToast: useShowToast(), ...useCurrentToast() }), {
    wrapper: ToastProvider,
  });
  act(() => result.current.showToast({ message }));
  return result;
}

it("removes a toast after its timeout", () => {
  const result = renderToast("Report sent");
  act(() => jest.runOnlyPendingTimers());
  expect(result.current.toast).toBeNull();
});

it("keeps a toast that is shown just as the previous one times out", () => {
  const result = renderToast("Report sent");
  act(() => {
    result.current.showToast({ message: "Timur is blocked" });
    jest.runOnlyPendingTimers();
  });
  expect(result.current.toast?.message).toBe("Timur is blocked");
});
