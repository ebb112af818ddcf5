import { useTranslation } from "react-i18next";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { followDeviceLocation } from "./locationThunks";

interface LocationRequest {
  isLocating: boolean;
  /** Why the app asks, or why it has no position. */
  explanation: string;
  actionLabel: string;
  requestLocation(): Promise<boolean>;
}

export function useLocationRequest(): LocationRequest {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const status = useAppSelector((state) => state.location.status);
  const actionLabels = { blocked: t("common.openSettings"), unavailable: t("common.retry") };
  const hasProblem = status === "blocked" || status === "unavailable";

  return {
    isLocating: status === "locating",
    explanation: t(hasProblem ? `location.${status}` : "location.rationale"),
    actionLabel: hasProblem ? actionLabels[status] : t("location.useMine"),
    requestLocation: () => dispatch(followDeviceLocation()),
  };
}
