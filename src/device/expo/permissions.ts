import type { PermissionService, PermissionState } from "@/device/types";

type PermissionCall = () => Promise<{ granted: boolean; canAskAgain: boolean }>;

async function readState(call: PermissionCall): Promise<PermissionState> {
  const { granted, canAskAgain } = await call();
  if (granted) return "granted";
  return canAskAgain ? "askable" : "blocked";
}

export function createPermissionService(
  get: PermissionCall,
  request: PermissionCall,
): PermissionService {
  return { getPermission: () => readState(get), requestPermission: () => readState(request) };
}
