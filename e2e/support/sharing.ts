import type { Page } from "@playwright/test";
import { API_URL } from "./addresses";
import type { TestUser } from "./api";

/** Hands `url` to the app, as the phone does when a link is tapped or a QR code is scanned. */
export function openLink(page: Page, url: string) {
  return page.evaluate(
    (detail) => void window.dispatchEvent(new CustomEvent("preview:link", { detail })),
    url,
  );
}

export async function fetchIllustration() {
  return (await fetch(`${API_URL}/dev/camera?trade=plumber`)).blob();
}

export async function uploadPhoto(user: TestUser, path: string, photo: Blob): Promise<string> {
  const form = new FormData();
  form.append("captured_at", new Date().toISOString());
  form.append("photo", photo, "photo.jpg");
  return (await user.callApi("POST", path, form)).photo_url;
}
