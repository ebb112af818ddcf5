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

/** Hides its children from screen readers while a sheet covers them. */
export function SheetBoundary({ children }: { children: ReactNode }): ReactElement {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  return (
    <OpenSheetCountContext value={setOpenSheetCount}>
      <View aria-hidden={openSheetCount > 0} style={{ flex: 1 }}>
        {children}
      </View>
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
