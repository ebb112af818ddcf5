import { useRef } from "react";

/** Wraps `action` so that calls are ignored while an earlier one is pending, as on a double tap. */
export function useExclusiveAction(action: () => unknown): () => Promise<void> {
  const isPendingRef = useRef(false);

  return async () => {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    try {
      await action();
    } finally {
      isPendingRef.current = false;
    }
  };
}
