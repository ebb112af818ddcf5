import {
  createContext,
  Fragment,
  useCallback,
  useContext,
  useState,
  type ReactElement,
  type ReactNode,
} from "react";
import { useAppSelector } from "@/store/hooks";
import type { SheetControlProps } from "./BottomSheet";

type RenderSheet = (controlProps: SheetControlProps) => ReactElement;

interface HostedSheet {
  id: number;
  renderSheet: RenderSheet;
  isOpen: boolean;
  /** A sheet ends with the session that opened it. */
  token: string | null;
}

const ShowSheetContext = createContext<(renderSheet: RenderSheet) => void>(() => undefined);

/**
 * Returns a function that mounts a new sheet in the `SheetHost`. The sheet outlives the caller, so
 * its typed text survives a refetch that removes the calling row or replaces the screen's content.
 */
export function useShowSheet(): (renderSheet: RenderSheet) => void {
  return useContext(ShowSheetContext);
}

export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const token = useAppSelector((state) => state.session.token);
  const [sheet, setSheet] = useState<HostedSheet | null>(null);
  if (sheet && sheet.token !== token) setSheet(null);

  const showSheet = useCallback(
    (renderSheet: RenderSheet) =>
      setSheet((current) =>
        current?.isOpen
          ? current
          : { id: (current?.id ?? 0) + 1, renderSheet, isOpen: true, token },
      ),
    [token],
  );

  /** It takes the id because a late response to a dismissed sheet must not close the next one. */
  function closeSheet(id: number): void {
    setSheet((current) => (current?.id === id ? { ...current, isOpen: false } : current));
  }

  return (
    <ShowSheetContext value={showSheet}>
      {children}
      {sheet && (
        <Fragment key={sheet.id}>
          {sheet.renderSheet({ isOpen: sheet.isOpen, onClose: () => closeSheet(sheet.id) })}
        </Fragment>
      )}
    </ShowSheetContext>
  );
}
