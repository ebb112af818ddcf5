import {
  api,
  useUpdateWorkerAvailabilityMutation,
  type OwnWorkerProfile,
} from "@/api/generated/endpoints";
import { useFeedback } from "@/hooks/useFeedback";
import { useAppDispatch } from "@/store/hooks";

/** Shows the worker's choice optimistically, and reverts it if the request fails. */
export function useTakingOrders(
  profile: OwnWorkerProfile,
): [isTakingOrders: boolean, setTakingOrders: (isOn: boolean) => Promise<void>] {
  const dispatch = useAppDispatch();
  const { showFailure } = useFeedback();
  const [updateAvailability, { isLoading, originalArgs }] = useUpdateWorkerAvailabilityMutation();

  async function setTakingOrders(isOn: boolean): Promise<void> {
    if (isLoading) return;
    const { data, error } = await updateAvailability({
      workerAvailabilityInput: { is_taking_orders: isOn },
    });
    if (data) dispatch(api.util.updateQueryData("getOwnWorkerProfile", undefined, () => data));
    else showFailure(error);
  }

  return [
    (isLoading && originalArgs ? originalArgs.workerAvailabilityInput : profile).is_taking_orders,
    setTakingOrders,
  ];
}
