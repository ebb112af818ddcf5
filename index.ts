import { registerRootComponent } from "expo";
import { createElement } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { App } from "./src/App";
import { defineBackgroundCheck } from "./src/device/expo/backgroundCheck";
import { createExpoServices } from "./src/device/expo/createExpoServices";
import { installPolyfills } from "./src/device/expo/installPolyfills";
import { checkNoticesInBackground } from "./src/features/notifications/checkNoticesInBackground";

installPolyfills();
const services = createExpoServices();
defineBackgroundCheck(() => checkNoticesInBackground(services));

registerRootComponent(() =>
  createElement(SafeAreaProvider, null, createElement(App, { services })),
);
