import { useGetAccountQuery } from "@/api/generated/endpoints";
import { useAppSelector } from "@/store/hooks";

type AppStage = "language" | "signIn" | "accountLoading" | "profileSetup" | "main";

/** Which group of screens the user is in. It also keeps the account up to date. */
export function useAppStage(): AppStage {
  const hasLanguage = useAppSelector((state) => state.preferences.language !== null);
  const hasToken = useAppSelector((state) => state.session.token !== null);
  const { currentData: account } = useGetAccountQuery(undefined, { skip: !hasToken });

  if (!hasLanguage) return "language";
  if (!hasToken) return "signIn";
  if (!account) return "accountLoading";
  return account.display_name === null ? "profileSetup" : "main";
}
