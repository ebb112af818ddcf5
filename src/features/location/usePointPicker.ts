import { useNavigation } from "@react-navigation/native";
import type { RootStackParams } from "@/routes";
import type { PickedPoint } from "./usePointSelection";

type PointRequest = RootStackParams["PointPicker"];

// Route parameters must be serializable, so the open picker's result is passed through this module.
let pendingRequest: {
  result: Promise<PickedPoint | null>;
  resolve(result: PickedPoint | null): void;
} | null = null;

export function resolvePointRequest(result: PickedPoint | null): void {
  pendingRequest?.resolve(result);
  pendingRequest = null;
}

/**
 * Returns a function that opens the map and resolves to the confirmed point, or to null when the
 * user goes back. A second call while the picker is open resolves to the same result.
 */
export function usePointPicker(): (request: PointRequest) => Promise<PickedPoint | null> {
  const navigation = useNavigation();

  return (request) => {
    if (pendingRequest) return pendingRequest.result;
    let resolve!: (result: PickedPoint | null) => void;
    const result = new Promise<PickedPoint | null>((resolveResult) => (resolve = resolveResult));
    pendingRequest = { result, resolve };
    navigation.navigate("PointPicker", request);
    return result;
  };
}
