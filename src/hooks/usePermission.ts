import { useEffect, useState } from "react";
import type { PermissionService, PermissionState } from "@/device/types";
import { useIsForeground } from "./deviceStatus";

interface Permission {
  /** Null until it has been read. */
  state: PermissionState | null;
  requestPermission(): Promise<PermissionState>;
}

/** A permission's state, read again on each return to the app, as from system settings. */
export function usePermission(service: PermissionService): Permission {
  const isForeground = useIsForeground();
  const [state, setState] = useState<PermissionState | null>(null);

  useEffect(() => {
    if (isForeground) void service.getPermission().then(setState);
  }, [isForeground, service]);

  async function requestPermission(): Promise<PermissionState> {
    const newState = await service.requestPermission();
    setState(newState);
    return newState;
  }

  return { state, requestPermission };
}
