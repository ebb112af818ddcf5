import * as Linking from "expo-linking";
import { AppState, Platform } from "react-native";
import type { Coordinates } from "../../utils/geography";

export async function openUrl(url: string): Promise<void> {
  await Linking.openURL(url);
}

export function openDialer(phone: string): Promise<void> {
  return new Promise((resolve, reject) => {
    let isOpened = false;
    // iOS becomes active once when its "Call?" alert closes, which can precede the call itself.
    const subscription = AppState.addEventListener("change", (state) => {
      if (state !== "active" || !isOpened) return;
      subscription.remove();
      resolve();
    });
    openUrl(`tel:${phone}`).then(
      () => (isOpened = true),
      (error: unknown) => {
        subscription.remove();
        reject(error);
      },
    );
  });
}

export function openMaps({ lat, lng }: Coordinates, label: string): Promise<void> {
  // Parentheses delimit the label in a geo: URI.
  const name = encodeURIComponent(label.replace(/[()]/g, ""));
  return openUrl(
    Platform.OS === "ios"
      ? `maps://?ll=${lat},${lng}&q=${name}`
      : `geo:${lat},${lng}?q=${lat},${lng}(${name})`,
  );
}
