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

/** The value of `OpenSheetsContext`, which keeps its identity. */
export function useSheetRegistry(): { openSheets: OpenSheets; hasOpenSheet: boolean } {
  const [closeRequests] = useState(() => new Set<() => void>());
  const [hasOpenSheet, setHasOpenSheet] = useState(false);
  const [pending, setPending] = useState<{ action(): void } | null>(null);
  const [due, setDue] = useState(pending);

  if (pending && !hasOpenSheet) {
    setPending(null);
    setDue(pending);
  }
  useEffect(() => due?.action(), [due]);

  const openSheets = useMemo<OpenSheets>(
    () => ({
      registerSheet(requestClose) {
        closeRequests.add(requestClose);
        setHasOpenSheet(true);
        return () => {
          closeRequests.delete(requestClose);
          setHasOpenSheet(closeRequests.size > 0);
        };
      },
      runAfterSheetsClose(action) {
        setPending({ action: () => void action() });
        for (const requestClose of closeRequests) requestClose();
      },
      cancelPendingAction: () => setPending(null),
    }),
    [closeRequests],
  );
  return { openSheets, hasOpenSheet };
}
