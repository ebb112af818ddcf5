import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from "react";
import { useAppSelector } from "@/store/hooks";

const TOAST_DURATION_MS = 4000;
const ACTION_TOAST_DURATION_MS = 8000;

export interface Toast {
  message: string;
  action?: { label: string; onPress(): void };
}

interface CurrentToast {
  toast: Toast | null;
  /** As laid out by `ToastHost`, and 0 without a toast. */
  toastHeight: number;
  setToastHeight(height: number): void;
  dismissToast(): void;
}

// Two contexts, so that components that only show toasts do not render again when one appears.
const CurrentToastContext = createContext<CurrentToast | null>(null);
const SetToastContext = createContext<(toast: Toast | null) => void>(() => undefined);

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  // A toast can name an order or a person, so it shows only in the session whose action caused it.
  const token = useAppSelector((state) => state.session.token);
  const [latest, setLatest] = useState({ toast: null as Toast | null, token });
  const setToast = useCallback((toast: Toast | null) => setLatest({ toast, token }), [token]);
  const toast = latest.token === token ? latest.toast : null;
  const [height, setToastHeight] = useState(0);
  const currentToast = useMemo(
    () => ({
      toast,
      toastHeight: toast ? height : 0,
      setToastHeight,
      dismissToast: () => setToast(null),
    }),
    [height, setToast, toast],
  );

  useEffect(() => {
    if (!toast) return;
    // The timer can fire after the next toast is set and before the render that clears the timer.
    const timer = setTimeout(
      () =>
        setLatest((current) => (current.toast === toast ? { ...current, toast: null } : current)),
      toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <SetToastContext value={setToast}>
      <CurrentToastContext value={currentToast}>{children}</CurrentToastContext>
    </SetToastContext>
  );
}

export function useShowToast(): (toast: Toast) => void {
  return useContext(SetToastContext);
}

export function useCurrentToast(): CurrentToast {
  const currentToast = useContext(CurrentToastContext);
  if (!currentToast) throw new Error("useCurrentToast needs a ToastProvider above it");
  return currentToast;
}
