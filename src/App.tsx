import { useFonts } from "expo-font";
import { useEffect, useState, type ReactElement } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { Provider } from "react-redux";
import { CrashScreen } from "./components/ui/CrashScreen";
import { SheetBoundary } from "./components/ui/SheetBoundary";
import { ToastHost } from "./components/ui/ToastHost";
import { DeviceContext, useDevice } from "./device/DeviceContext";
import type { DeviceServices } from "./device/types";
import { useDeferredRevocations } from "./features/session/useDeferredRevocations";
import { useWorkerLinkListener } from "./features/sharing/useWorkerLinks";
import { ToastProvider } from "./hooks/ToastProvider";
import { useDeviceStatusSync } from "./hooks/useDeviceStatusSync";
import { RootNavigator } from "./navigation/RootNavigator";
import { PreferencesProvider } from "./PreferencesProvider";
import { createAppStore } from "./store/createAppStore";
import { useAppSelector } from "./store/hooks";
import { FONT_ASSETS } from "./theme/fonts";

/** The entry point provides the safe-area insets, along with the device's services. */
export function App({ services }: { services: DeviceServices }): ReactElement {
  const [store] = useState(() => createAppStore(services));

  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <KeyboardProvider>
        <DeviceContext value={services}>
          <Provider store={store}>
            <ToastProvider>
              <StartupGate />
            </ToastProvider>
          </Provider>
        </DeviceContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

/** Renders nothing, behind the splash screen, until the fonts and the stored state are ready. */
function StartupGate(): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isRestored = useAppSelector((state) => state.session.isRestored);
  return isRestored && (areFontsLoaded || fontError) ? <AppContent /> : null;
}

function AppContent(): ReactElement {
  const device = useDevice();
  useDeviceStatusSync();
  useWorkerLinkListener();
  useDeferredRevocations();
  useEffect(() => device.hideSplashScreen(), [device]);

  return (
    <PreferencesProvider>
      <SheetBoundary renderOverlay={(hasOpenSheet) => <ToastHost isAtTop={hasOpenSheet} />}>
        <ErrorBoundary FallbackComponent={CrashScreen}>
          <RootNavigator />
        </ErrorBoundary>
      </SheetBoundary>
    </PreferencesProvider>
  );
}
