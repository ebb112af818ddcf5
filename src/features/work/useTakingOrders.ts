import {
  api,
  useUpdateWorkerProfileMutation,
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
  const [updateProfile, { isLoading, originalArgs }] = useUpdateWorkerProfileMutation();

  async function setTakingOrders(isOn: boolean): Promise<void> {
    if (isLoading) return;
    const { data, error } = await updateProfile({
      workerProfileUpdate: { is_taking_orders: isOn },
    });
    if (data) dispatch(api.util.updateQueryData("getOwnWorkerProfile", undefined, () => data));
    else showFailure(error, () => setTakingOrders(isOn));
  }

  const pendingUpdate = isLoading ? originalArgs?.workerProfileUpdate : undefined;
  return [pendingUpdate?.is_taking_orders ?? profile.is_taking_orders, setTakingOrders];
}
