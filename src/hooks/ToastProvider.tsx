import {
  createContext,
  useContext,
  useEffect,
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

// Two contexts, so that components that only show toasts do not render again when one appears.
const CurrentToastContext = createContext<Toast | null>(null);
const SetToastContext = createContext<(toast: Toast | null) => void>(() => undefined);

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);

  // A toast can name an order or a person, so it ends with its session.
  const token = useAppSelector((state) => state.session.token);
  const [toastToken, setToastToken] = useState(token);
  if (token !== toastToken) {
    setToastToken(token);
    setToast(null);
  }

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(
      () => setToast(null),
      toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <SetToastContext value={setToast}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
    </SetToastContext>
  );
}

export function useShowToast(): (toast: Toast) => void {
  return useContext(SetToastContext);
}

export function useCurrentToast(): { toast: Toast | null; dismissToast(): void } {
  const setToast = useContext(SetToastContext);
  return { toast: useContext(CurrentToastContext), dismissToast: () => setToast(null) };
}
