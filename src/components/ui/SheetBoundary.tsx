import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { OpenSheetsContext, useSheetRegistry } from "@/hooks/openSheets";
import { TouchBlocker } from "./TouchBlocker";

interface SheetBoundaryProps {
  /** Renders what stays usable above a sheet. */
  renderOverlay(hasOpenSheet: boolean): ReactNode;
  children: ReactNode;
}

/** Tracks the open sheets, and hides its children from screen readers while one covers them. */
export function SheetBoundary({ renderOverlay, children }: SheetBoundaryProps): ReactElement {
  const { openSheets, hasOpenSheet, changeCount } = useSheetRegistry();

  return (
    <OpenSheetsContext value={openSheets}>
      {/* Fabric would flatten this view unless it is aria-hidden, and so reparent the navigator. */}
      <View collapsable={false} aria-hidden={hasOpenSheet} style={{ flex: 1 }}>
        {children}
      </View>
      {renderOverlay(hasOpenSheet)}
      {/* A sheet that opens or closes moves another control under a double tap's second touch. */}
      {changeCount > 0 && <TouchBlocker key={changeCount} />}
    </OpenSheetsContext>
  );
}
