import type { Coordinates } from "@/utils/geography";

// End-to-end tests set the address at run time, because Metro caches inlined variables.
export const API_URL =
  localStorage.getItem("preview:apiUrl") ??
  process.env.EXPO_PUBLIC_API_URL ??
  "http://127.0.0.1:4000";

/** "allows" and "denies" are how the user will answer the system prompt. */
export const PERMISSION_SETTINGS = ["allows", "denies", "granted", "blocked"] as const;
export const PERMISSION_NAMES = ["location", "camera", "notifications"] as const;

export type PermissionName = (typeof PERMISSION_NAMES)[number];

/** The state of the simulated phone. End-to-end tests write it to localStorage. */
export interface PreviewDevice extends Record<
  PermissionName,
  (typeof PERMISSION_SETTINGS)[number]
> {
  /** Null when the phone gets no fix. */
  position: Coordinates | null;
}

export const POSITIONS: Record<string, Coordinates | null> = {
  Chilonzor: { lat: 41.275, lng: 69.204 },
  Yunusobod: { lat: 41.364, lng: 69.288 },
  Piskent: { lat: 40.895, lng: 69.342 },
  "Samarkand (not served)": { lat: 39.654, lng: 66.96 },
  "No signal": null,
};

const STORAGE_KEY = "preview:device";
const DEFAULT_DEVICE: PreviewDevice = {
  location: "allows",
  camera: "allows",
  notifications: "allows",
  position: POSITIONS.Chilonzor ?? null,
};

export function readDevice(): PreviewDevice {
  return { ...DEFAULT_DEVICE, ...JSON.parse(localStorage.getItem(STORAGE_KEY) ?? "{}") };
}

export function updateDevice(changes: Partial<PreviewDevice>): void {
  localStorage.setItem(STORAGE_KEY, JSON.stringify({ ...readDevice(), ...changes }));
  window.dispatchEvent(new Event("preview:device"));
}

/** Records what the app asked of the phone, in `window.previewEvents`. */
export function recordEvent(event: string): void {
  const recorder = window as { previewEvents?: string[] };
  recorder.previewEvents = [...(recorder.previewEvents ?? []), event];
}

export function setForeground(isForeground: boolean): void {
  window.dispatchEvent(new CustomEvent("preview:foreground", { detail: isForeground }));
}

export function addWindowListener<Detail>(
  name: string,
  listener: (detail: Detail) => void,
): () => void {
  const handleEvent = (event: Event): void => listener((event as CustomEvent<Detail>).detail);
  window.addEventListener(name, handleEvent);
  return () => window.removeEventListener(name, handleEvent);
}
