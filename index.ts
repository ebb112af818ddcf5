import { registerRootComponent } from "expo";
import { createElement } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { App } from "./src/App";
import { createExpoServices } from "./src/device/expo/createExpoServices";
import { installPolyfills } from "./src/device/expo/installPolyfills";

installPolyfills();
const services = createExpoServices();

registerRootComponent(() =>
  createElement(SafeAreaProvider, null, createElement(App, { services })),
);
