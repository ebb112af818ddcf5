import {
  createContext,
  useContext,
  useEffect,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from "react";
import { View } from "react-native";

const OpenSheetCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

interface SheetBoundaryProps {
  /** Renders what stays usable above a sheet. */
  renderOverlay(hasOpenSheet: boolean): ReactNode;
  children: ReactNode;
}

/** Hides its children from screen readers while a sheet covers them. */
export function SheetBoundary({ renderOverlay, children }: SheetBoundaryProps): ReactElement {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const hasOpenSheet = openSheetCount > 0;

  return (
    <OpenSheetCountContext value={setOpenSheetCount}>
      <View aria-hidden={hasOpenSheet} style={{ flex: 1 }}>
        {children}
      </View>
      {renderOverlay(hasOpenSheet)}
    </OpenSheetCountContext>
  );
}

export function useSheetRegistration(isOpen: boolean): void {
  const setOpenSheetCount = useContext(OpenSheetCountContext);
  useEffect(() => {
    if (!isOpen) return;
    setOpenSheetCount?.((count) => count + 1);
    return () => setOpenSheetCount?.((count) => count - 1);
  }, [isOpen, setOpenSheetCount]);
}
