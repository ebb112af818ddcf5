import * as Linking from "expo-linking";
import { AppState, Platform, Share } from "react-native";
import type { Unsubscribe } from "@/device/types";
import type { Coordinates } from "@/utils/geography";

export async function openUrl(url: string): Promise<void> {
  await Linking.openURL(url);
}

export async function shareText(text: string): Promise<void> {
  await Share.share({ message: text });
}

export function onLinkOpen(listener: (url: string) => void): Unsubscribe {
  void Linking.getInitialURL().then((url) => url && listener(url));
  const subscription = Linking.addEventListener("url", ({ url }) => listener(url));
  return () => subscription.remove();
}

/** Resolves on the first return to the app after the dialer, or iOS's "Call?" alert, has opened. */
export function openDialer(phone: string): Promise<void> {
  return new Promise((resolve, reject) => {
    let hasLeftApp = false;
    let isActive = true;
    let isOpened = false;

    function resolveIfBack(): void {
      if (!isOpened || !hasLeftApp || !isActive) return;
      subscription.remove();
      resolve();
    }

    const subscription = AppState.addEventListener("change", (state) => {
      isActive = state === "active";
      hasLeftApp ||= !isActive;
      resolveIfBack();
    });

    openUrl(`tel:${phone}`).then(
      () => {
        // iOS can become active between its alert and the call, so only a later event counts.
        isOpened = true;
      },
      (error: unknown) => {
        // iOS also rejects when the user cancels its alert, which had made the app inactive.
        isOpened = hasLeftApp;
        if (isOpened) return resolveIfBack();
        subscription.remove();
        reject(error);
      },
    );
  });
}

export function openMaps(point: Coordinates | null, label: string): Promise<void> {
  // Parentheses delimit the label in a geo: URI.
  const name = encodeURIComponent(label.replace(/[()]/g, ""));
  const position = point && `${point.lat},${point.lng}`;
  if (Platform.OS === "ios")
    return openUrl(`https://maps.apple.com/?${position ? `ll=${position}&` : ""}q=${name}`);
  return openUrl(position ? `geo:${position}?q=${position}(${name})` : `geo:0,0?q=${name}`);
}
