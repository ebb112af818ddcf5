import { useEffect } from "react";
import { useAppDispatch } from "../../store/hooks";
import { useIsForeground } from "../session/deviceStatus";
import { refreshLocation } from "./locationThunks";

export function useLocationSync(): void {
  const dispatch = useAppDispatch();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (isForeground) void dispatch(refreshLocation());
  }, [dispatch, isForeground]);
}
