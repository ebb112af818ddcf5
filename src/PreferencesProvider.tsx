import { TamaguiProvider } from "@tamagui/core";
import { PortalProvider } from "@tamagui/portal";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState, type ReactElement, type ReactNode } from "react";
import { I18nextProvider } from "react-i18next";
import { useColorScheme } from "react-native";
import { useDevice } from "./device/DeviceContext";
import { createI18n } from "./i18n/createI18n";
import { selectDefaultLanguage, toLocale } from "./i18n/languages";
import { useAppSelector } from "./store/hooks";
import { tamaguiConfig } from "./theme/tamaguiConfig";
import { ThemeNameContext } from "./theme/useColors";

/** Applies the chosen language and appearance. */
export function PreferencesProvider({ children }: { children: ReactNode }): ReactElement {
  const device = useDevice();
  const { language, script, appearance } = useAppSelector((state) => state.preferences);
  const systemTheme = useColorScheme() === "dark" ? "dark" : "light";
  const themeName = appearance === "system" ? systemTheme : appearance;
  const locale = language && toLocale({ language, script });
  const [i18n] = useState(() => createI18n(locale ?? selectDefaultLanguage(device.languages)));

  useEffect(() => {
    if (locale && locale !== i18n.language) void i18n.changeLanguage(locale);
  }, [i18n, locale]);

  // Sheets render in Tamagui's portal, which sees only the contexts above PortalProvider.
  return (
    <I18nextProvider i18n={i18n}>
      <ThemeNameContext value={themeName}>
        <TamaguiProvider config={tamaguiConfig} defaultTheme={themeName}>
          <StatusBar style={themeName === "dark" ? "light" : "dark"} />
          <PortalProvider shouldAddRootHost>{children}</PortalProvider>
        </TamaguiProvider>
      </ThemeNameContext>
    </I18nextProvider>
  );
}
