import { useState } from "react";
import { useTranslation } from "react-i18next";
import { api } from "@/api/generated/endpoints";
import { useFeedback } from "@/hooks/useFeedback";
import { useAppDispatch, useAppSelector } from "@/store/hooks";

const ENDPOINTS = {
  accept: api.endpoints.acceptOrder,
  decline: api.endpoints.declineOrder,
  complete: api.endpoints.completeOrder,
  cancel: api.endpoints.cancelOrder,
  requestCompletion: api.endpoints.requestOrderCompletion,
};

export type OrderTransition = keyof typeof ENDPOINTS;

const selectOwnProfileQuery = api.endpoints.getOwnWorkerProfile.select();

export interface OrderTransitions {
  /** Asks first, except to accept an order when that reveals nothing. */
  requestTransition(transition: OrderTransition): void;
  /** The transition that the confirmation sheet is about. */
  selectedTransition: OrderTransition;
  isConfirming: boolean;
  isRunning: boolean;
  confirmTransition(): Promise<void>;
  dismissConfirmation(): void;
}

export function useOrderTransitions(orderId: string): OrderTransitions {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showSuccess, showFailure } = useFeedback();
  const isPhonePublic = useAppSelector(
    (state) => selectOwnProfileQuery(state).data?.show_phone === true,
  );
  const [selectedTransition, setSelectedTransition] = useState<OrderTransition>("accept");
  const [isConfirming, setIsConfirming] = useState(false);
  const [isRunning, setIsRunning] = useState(false);

  // A failed transition refetches the orders too, so a lost race shows the current state.
  async function runTransition(transition: OrderTransition): Promise<void> {
    setIsRunning(true);
    const { error } = await dispatch(
      ENDPOINTS[transition].initiate({ id: orderId }, { track: false }),
    );
    setIsRunning(false);
    setIsConfirming(false);
    if (error) showFailure(error, () => runTransition(transition));
    else showSuccess(t(`orders.transitions.${transition}.done`));
  }

  function requestTransition(transition: OrderTransition): void {
    if (isRunning) return;
    setSelectedTransition(transition);
    if (transition === "accept" && isPhonePublic) void runTransition(transition);
    else setIsConfirming(true);
  }

  return {
    requestTransition,
    selectedTransition,
    isConfirming,
    isRunning,
    confirmTransition: () => runTransition(selectedTransition),
    dismissConfirmation: () => setIsConfirming(false),
  };
}
