import { createContext, useContext, useEffect, useMemo, useState } from "react";

interface OpenSheets {
  /** Returns the function that removes the sheet again. */
  registerSheet(requestClose: () => void): () => void;
  /** Asks every open sheet to close, and calls `action` once none is open. */
  runAfterSheetsClose(action: () => void): void;
  /** Drops that `action`, because the user keeps a sheet open. */
  cancelPendingAction(): void;
}

export const OpenSheetsContext = createContext<OpenSheets | null>(null);

export function useOpenSheets(): OpenSheets {
  const openSheets = useContext(OpenSheetsContext);
  if (!openSheets) throw new Error("useOpenSheets needs a SheetBoundary above it");
  return openSheets;
}

interface SheetRegistry {
  /** The value of `OpenSheetsContext`, which keeps its identity. */
  openSheets: OpenSheets;
  hasOpenSheet: boolean;
  /** How many times a sheet has opened or closed. */
  changeCount: number;
}

export function useSheetRegistry(): SheetRegistry {
  const [closeRequests] = useState(() => new Set<() => void>());
  const [hasOpenSheet, setHasOpenSheet] = useState(false);
  const [changeCount, setChangeCount] = useState(0);
  const [pendingAction, setPendingAction] = useState<(() => void) | null>(null);
  const [actionToRun, setActionToRun] = useState<{ action(): void } | null>(null);

  // An action must run once, and not during a render.
  if (pendingAction && !hasOpenSheet) {
    setPendingAction(null);
    setActionToRun({ action: pendingAction });
  }
  useEffect(() => void actionToRun?.action(), [actionToRun]);

  const openSheets = useMemo<OpenSheets>(() => {
    function recordChange(): void {
      setHasOpenSheet(closeRequests.size > 0);
      setChangeCount((count) => count + 1);
    }

    return {
      registerSheet(requestClose) {
        closeRequests.add(requestClose);
        recordChange();
        return () => {
          closeRequests.delete(requestClose);
          recordChange();
        };
      },
      runAfterSheetsClose(action) {
        setPendingAction(() => action);
        for (const requestClose of closeRequests) requestClose();
      },
      cancelPendingAction: () => setPendingAction(null),
    };
  }, [closeRequests]);

  return { openSheets, hasOpenSheet, changeCount };
}
