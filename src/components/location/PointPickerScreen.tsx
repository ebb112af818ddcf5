import { useEffect, type ReactElement } from "react";
import { resolvePointRequest } from "@/features/location/usePointPicker";
import type { PickedPoint } from "@/features/location/usePointSelection";
import type { RootScreenProps } from "@/routes";
import { PointPicker } from "./PointPicker";

/** Opened by `usePointPicker`. */
export function PointPickerScreen({
  navigation,
  route,
}: RootScreenProps<"PointPicker">): ReactElement {
  const { callerId, ...request } = route.params;
  useEffect(() => () => resolvePointRequest(callerId, null), [callerId]);

  function confirmPoint(picked: PickedPoint): void {
    if (!navigation.isFocused()) return;
    navigation.goBack();
    resolvePointRequest(callerId, picked);
  }

  return <PointPicker {...request} onConfirm={confirmPoint} />;
}
