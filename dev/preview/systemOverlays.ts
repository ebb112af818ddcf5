import type { LocalNotification } from "@/device/types";
import { recordEvent, setForeground } from "./previewDevice";

const NOTIFICATION_DURATION_MS = 5000;

function createElement(tagName: string, text: string, className = ""): HTMLElement {
  return Object.assign(document.createElement(tagName), { textContent: text, className });
}

/** Covers the app as another app would, and resolves when the user returns. */
export function showOtherApp(name: string, detail: string): Promise<void> {
  recordEvent(`${name}: ${detail}`);
  const overlay = createElement("div", "", "preview-other-app");
  const returnButton = createElement("button", "Return to the app");
  overlay.append(
    createElement("small", `${name} (simulated)`),
    createElement("strong", detail),
    returnButton,
  );
  document.body.append(overlay);
  setForeground(false);

  return new Promise((resolve) => {
    returnButton.onclick = () => {
      overlay.remove();
      setForeground(true);
      resolve();
    };
  });
}

export function showNotification({ title, body, orderId }: LocalNotification): void {
  const banner = createElement("button", "", "preview-notification");
  banner.append(createElement("strong", title), createElement("span", body));
  banner.onclick = () => {
    banner.remove();
    window.dispatchEvent(new CustomEvent("preview:notification", { detail: orderId }));
  };
  document.body.append(banner);
  setTimeout(() => banner.remove(), NOTIFICATION_DURATION_MS);
}
