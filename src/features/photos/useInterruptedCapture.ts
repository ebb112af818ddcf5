import { CommonActions, useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { captureRouteChanged } from "@/store/captureSlice";
import { useAppDispatch, useAppSelector } from "@/store/hooks";

/** Reopens, with `wasInterrupted`, the screen behind whose camera Android killed the app. */
export function useInterruptedCapture(): void {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [route] = useState(useAppSelector((state) => state.capture.route));

  useEffect(() => {
    if (!route) return;
    const params = "params" in route ? route.params : {};
    dispatch(captureRouteChanged(null));
    navigation.dispatch(CommonActions.navigate(route.name, { ...params, wasInterrupted: true }));
  }, [dispatch, navigation, route]);
}
