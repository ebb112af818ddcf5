import { useEffect } from "react";
import { useUpdateAccountMutation } from "@/api/generated/endpoints";
import { useIsOnline } from "@/hooks/deviceStatus";
import { useLanguageChoice } from "@/i18n/languages";
import { useAccount } from "./useAccount";

/** Copies the interface language and script to the account, which the server uses for SMS. */
export function useAccountLanguageSync(): void {
  const { language, script } = useLanguageChoice();
  const account = useAccount();
  const isOutdated = account && (account.ui_lang !== language || account.ui_script !== script);
  const isOnline = useIsOnline();
  const [updateAccount] = useUpdateAccountMutation();

  useEffect(() => {
    if (isOnline && isOutdated)
      void updateAccount({ accountUpdate: { ui_lang: language, ui_script: script } });
  }, [isOnline, isOutdated, language, script, updateAccount]);
}
