import { api, type Account } from "@/api/generated/endpoints";
import { useAppSelector } from "@/store/hooks";

const selectAccountQuery = api.endpoints.getAccount.select();

/** The signed-in user. It is undefined for the last render before a session ends. */
export function useAccount(): Account | undefined {
  return useAppSelector((state) => selectAccountQuery(state).data);
}

export function useIsCurrentUser(userId: string | undefined): boolean {
  return useAppSelector(
    (state) => userId !== undefined && selectAccountQuery(state).data?.id === userId,
  );
}
