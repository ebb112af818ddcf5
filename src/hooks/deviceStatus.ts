import { useAppSelector } from "@/store/hooks";

export function useIsOnline(): boolean {
  return useAppSelector((state) => state.api.config.online);
}

export function useIsForeground(): boolean {
  return useAppSelector((state) => state.api.config.focused);
}
