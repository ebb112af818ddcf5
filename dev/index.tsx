import { App } from "@/App";
import { registerRootComponent } from "expo";
import type { ReactElement } from "react";
import { SafeAreaInsetsContext, SafeAreaProvider } from "react-native-safe-area-context";
import { createPreviewServices } from "./preview/createPreviewServices";
import { PreviewPanel } from "./preview/PreviewPanel";
import "./preview/preview.css";

const PHONE_INSETS = { top: 44, right: 0, bottom: 24, left: 0 };
const services = createPreviewServices();

function Preview(): ReactElement {
  return (
    <SafeAreaProvider>
      <SafeAreaInsetsContext value={PHONE_INSETS}>
        <App services={services} />
      </SafeAreaInsetsContext>
      <PreviewPanel />
    </SafeAreaProvider>
  );
}

registerRootComponent(Preview);
