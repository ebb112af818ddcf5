import { useNavigation } from "@react-navigation/native";
import { useId } from "react";
import type { RootStackParams } from "@/routes";
import type { PickedPoint } from "./usePointSelection";

type PointRequest = Omit<RootStackParams["PointPicker"], "callerId">;

// Route parameters must be serializable, so a picker's result is passed through this module.
const resolversByCallerId = new Map<string, (result: PickedPoint | null) => void>();

export function resolvePointRequest(callerId: string, result: PickedPoint | null): void {
  resolversByCallerId.get(callerId)?.(result);
  resolversByCallerId.delete(callerId);
}

/**
 * Returns a function that opens the map and resolves to the confirmed point, or to null when the
 * user goes back. After a double tap, only the second call resolves.
 */
export function usePointPicker(): (request: PointRequest) => Promise<PickedPoint | null> {
  const navigation = useNavigation();
  const callerId = useId();

  return (request) =>
    new Promise((resolve) => {
      resolversByCallerId.set(callerId, resolve);
      navigation.navigate("PointPicker", { ...request, callerId });
    });
}
