import type { ComponentType } from "react";
import type { Coordinates } from "@/utils/geography";

export type Unsubscribe = () => void;

/**
 * "askable": the system prompt can still be shown. "blocked": only system settings can grant it.
 * Android also reports "blocked" after Back on the first prompt, so request before opening settings.
 */
export type PermissionState = "granted" | "askable" | "blocked";

export interface PermissionService {
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
}

export interface LocationService extends PermissionService {
  /** Shows Android's "turn on location" dialog if it is off. Call it only after a tap. */
  enableServices(): Promise<void>;
  /** Null unless the phone has a recent fix. */
  getLastKnownPosition(): Promise<Coordinates | null>;
  getCurrentPosition(): Promise<Coordinates>;
}

export type CameraSubject = "portrait" | "job";

/** Photos are JPEG files within the server's limits, identified by their local URI. */
export interface CameraService extends PermissionService {
  /** Resolves to null when the user cancels. */
  takePhoto(subject: CameraSubject): Promise<string | null>;
  /** The photo that was being taken when Android killed the app. It is returned once. */
  recoverPhoto(): Promise<{ uri: string; ageMs: number } | null>;
}

export interface UploadRequest {
  url: string;
  fileUri: string;
  headers: Record<string, string>;
  fields: Record<string, string>;
  signal: AbortSignal;
  onProgress(fraction: number): void;
}

export interface LocalNotification {
  /** A later notification with the same id replaces this one. */
  id: string;
  title: string;
  body: string;
  /** Null for a moderation decision. */
  orderId: string | null;
}

export interface ScheduledNotification extends LocalNotification {
  /** By the phone's clock, in milliseconds since the epoch. */
  time: number;
}

export interface NotificationService extends PermissionService {
  showNotification(notification: LocalNotification): Promise<void>;
  /** Cancels every pending notification, and schedules those whose time has not passed. */
  replaceScheduledNotifications(notifications: ScheduledNotification[]): Promise<void>;
  /** Whether the system checks for missed changes while the app is closed. */
  setBackgroundCheckEnabled(isEnabled: boolean): Promise<void>;
  /** Also reports the tap that launched the app. */
  onNotificationPress(listener: (orderId: string | null) => void): Unsubscribe;
}

export interface MapMarker extends Coordinates {
  id: string;
  label: string;
  color: string;
}

export interface MapViewProps {
  /** The map moves when `centre` or `spanKm` changes. */
  centre: Coordinates;
  spanKm: number;
  label: string;
  markers?: MapMarker[];
  circle?: Coordinates & { radiusKm: number };
  /** A filled polygon. */
  area?: Coordinates[];
  lines?: Coordinates[][];
  /** Keeps the map's logo and controls clear of what covers its bottom edge. */
  bottomPadding?: number;
  /** Without a press handler the map is a still picture. */
  onPress?(point: Coordinates): void;
  onMarkerPress?(markerId: string): void;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export interface TokenStorage {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

/** Everything that the app needs from the phone. Each entry point passes its own. */
export interface DeviceServices {
  apiUrl: string;
  appVersion: string;
  /** ISO 639-1 codes, preferred first. */
  languages: readonly string[];
  storage: KeyValueStorage;
  tokenStorage: TokenStorage;
  /** The tokens of sign-outs that the server has not been told of, separated by spaces. */
  signedOutTokenStorage: TokenStorage;
  location: LocationService;
  camera: CameraService;
  notifications: NotificationService;
  MapView: ComponentType<MapViewProps>;
  /** Posts the file as the multipart field "photo". Rejects when no response arrives. */
  uploadPhoto(request: UploadRequest): Promise<{ status: number; body: string }>;
  /** Resolves when the user is back in the app. Rejects when the dialer does not open. */
  openDialer(phone: string): Promise<void>;
  /** Without a point, the map app searches for `label`. */
  openMaps(point: Coordinates | null, label: string): Promise<void>;
  openUrl(url: string): Promise<void>;
  /** Opens the system's share sheet. */
  shareText(text: string): Promise<void>;
  /** Reports each link that opens the app, including the one that launched it. */
  onLinkOpen(listener: (url: string) => void): Unsubscribe;
  openSystemSettings(): Promise<void>;
  copyText(text: string): Promise<void>;
  playConfirmationHaptic(): void;
  hideSplashScreen(): void;
  /** Deletes captured photos, cached images and notifications, and stops the background check. */
  clearUserFiles(): Promise<void>;
  onForegroundChange(listener: (isForeground: boolean) => void): Unsubscribe;
  onConnectivityChange(listener: (isOnline: boolean) => void): Unsubscribe;
}
