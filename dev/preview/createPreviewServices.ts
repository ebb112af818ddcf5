import type {
  DeviceServices,
  PermissionService,
  PermissionState,
  UploadRequest,
} from "@/device/types";
import packageJson from "../../package.json";
import {
  addWindowListener,
  API_URL,
  readDevice,
  recordEvent,
  updateDevice,
  type PermissionName,
} from "./previewDevice";
import { PreviewMap } from "./PreviewMap";
import { showNotification, showOtherApp } from "./systemOverlays";

const TOKEN_KEY = "preview:token";

function createPermissionService(name: PermissionName): PermissionService {
  async function getPermission(): Promise<PermissionState> {
    const setting = readDevice()[name];
    return setting === "granted" || setting === "blocked" ? setting : "askable";
  }

  return {
    getPermission,
    async requestPermission() {
      if ((await getPermission()) === "askable") {
        recordEvent(`Permission prompt: ${name}`);
        updateDevice({ [name]: readDevice()[name] === "allows" ? "granted" : "blocked" });
      }
      return getPermission();
    },
  };
}

/** A data URL, so that a stored draft still has its photo after a reload. */
async function fetchIllustration(subject: string): Promise<string> {
  const response = await fetch(
    `${API_URL}/dev/camera?trade=${subject === "portrait" ? subject : ""}`,
  );
  const reader = new FileReader();
  reader.readAsDataURL(await response.blob());
  return new Promise((resolve) => (reader.onload = () => resolve(reader.result as string)));
}

async function uploadPhoto({
  url,
  fileUri,
  fields,
  headers,
  signal,
  onProgress,
}: UploadRequest): Promise<{ status: number; body: string }> {
  const form = new FormData();
  Object.entries(fields).forEach(([name, value]) => form.append(name, value));
  form.append("photo", await (await fetch(fileUri)).blob(), "photo.jpg");
  onProgress(0.4);
  const response = await fetch(url, { method: "POST", headers, body: form, signal });
  return { status: response.status, body: await response.text() };
}

function createTokenStorage(key: string): DeviceServices["tokenStorage"] {
  return {
    readToken: async () => localStorage.getItem(key),
    writeToken: async (token) => localStorage.setItem(key, token),
    deleteToken: async () => localStorage.removeItem(key),
  };
}

export function createPreviewServices(): DeviceServices {
  return {
    apiUrl: API_URL,
    appVersion: packageJson.version,
    languages: navigator.languages.map((tag) => tag.slice(0, 2)),
    storage: {
      getItem: async (key) => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
    },
    tokenStorage: createTokenStorage(TOKEN_KEY),
    signedOutTokenStorage: createTokenStorage(`${TOKEN_KEY}:signed-out`),
    location: {
      ...createPermissionService("location"),
      enableServices: async () => undefined,
      getLastKnownPosition: async () => readDevice().position,
      getCurrentPosition: () =>
        new Promise((resolve) => {
          const { position } = readDevice();
          if (position) resolve(position);
        }),
    },
    camera: {
      ...createPermissionService("camera"),
      takePhoto: fetchIllustration,
      recoverPhoto: async () => null,
    },
    notifications: {
      ...createPermissionService("notifications"),
      showNotification: async (notification) => showNotification(notification),
      replaceScheduledNotifications: async () => undefined,
      setBackgroundCheckEnabled: async () => undefined,
      onNotificationPress: (listener) => addWindowListener("preview:notification", listener),
    },
    MapView: PreviewMap,
    uploadPhoto,
    openDialer: (phone) => showOtherApp("Dialer", `tel:${phone}`),
    openMaps: (point, label) =>
      showOtherApp("Maps", point ? `${label} (${point.lat}, ${point.lng})` : label),
    openUrl: (url) => showOtherApp("Link", url),
    shareText: (text) => showOtherApp("Share sheet", text),
    onLinkOpen: (listener) => addWindowListener("preview:link", listener),
    openSystemSettings: () =>
      showOtherApp("System settings", "Change permissions in the side panel"),
    async copyText(text) {
      recordEvent(`Clipboard: ${text}`);
      await navigator.clipboard.writeText(text).catch(() => undefined);
    },
    playConfirmationHaptic: () => undefined,
    hideSplashScreen: () => undefined,
    clearUserFiles: async () => undefined,
    onForegroundChange: (listener) => addWindowListener("preview:foreground", listener),
    onConnectivityChange(listener) {
      listener(navigator.onLine);
      const unsubscribers = ["online", "offline"].map((name) =>
        addWindowListener(name, () => listener(navigator.onLine)),
      );
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
  };
}
