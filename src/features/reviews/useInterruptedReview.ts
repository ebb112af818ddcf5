import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useAppDispatch, useAppSelector } from "../../store/hooks";
import { capturingOrderChanged } from "../../store/reviewDraftsSlice";

/** Reopens the composer when the app was killed behind its camera. */
export function useInterruptedReview(): void {
  const navigation = useNavigation();
  const [orderId] = useState(useAppSelector((state) => state.reviewDrafts.capturingOrderId));
  const dispatch = useAppDispatch();

  useEffect(() => {
    if (!orderId) return;
    dispatch(capturingOrderChanged(null));
    navigation.navigate("ReviewComposer", { orderId, wasInterrupted: true });
  }, [dispatch, navigation, orderId]);
}
