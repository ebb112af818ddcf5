import { useState } from "react";
import { useDevice } from "@/device/DeviceContext";
import type { PermissionState } from "@/device/types";
import { useAccount } from "@/features/account/useAccount";
import { useAccountUpdate } from "@/features/account/useAccountUpdate";
import { usePermission } from "@/hooks/usePermission";

export interface NotificationSetting {
  /** The account's setting. It also governs reminder SMS, which need no permission. */
  isEnabled: boolean;
  /** "notAllowed": the setting is on, but the system permission is missing. */
  status: "on" | "off" | "notAllowed";
  permission: PermissionState | null;
  error: unknown;
  setEnabled(isEnabled: boolean): Promise<void>;
  /** Shows the system prompt, or opens system settings once the prompt is exhausted. */
  requestAccess(): Promise<void>;
}

export function useNotificationSetting(): NotificationSetting {
  const device = useDevice();
  const account = useAccount();
  const { state: permission, requestPermission } = usePermission(device.notifications);
  const { updateAccount, pendingUpdate, error } = useAccountUpdate();
  const [lastChoice, setLastChoice] = useState<boolean>();
  const isEnabled = pendingUpdate?.notifications_enabled ?? account?.notifications_enabled ?? false;
  const enabledStatus = permission === "askable" || permission === "blocked" ? "notAllowed" : "on";

  async function setEnabled(shouldEnable: boolean): Promise<void> {
    setLastChoice(shouldEnable);
    const isSaved = await updateAccount({ notifications_enabled: shouldEnable });
    if (isSaved && shouldEnable && permission === "askable") await requestPermission();
  }

  async function requestAccess(): Promise<void> {
    const newPermission = await requestPermission();
    if (permission === "blocked" && newPermission === "blocked") await device.openSystemSettings();
  }

  return {
    isEnabled,
    status: isEnabled ? enabledStatus : "off",
    permission,
    // After a lost response, the refetched account shows that the choice was saved.
    error: isEnabled === lastChoice ? undefined : error,
    setEnabled,
    requestAccess,
  };
}
