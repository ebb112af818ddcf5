import { useEffect } from "react";
import { useUpdateAccountMutation } from "@/api/generated/endpoints";
import { useIsOnline } from "@/hooks/deviceStatus";
import { useLanguage } from "@/i18n/languages";
import { useAccount } from "./useAccount";

/** Copies the interface language to the account, which the server uses for SMS. */
export function useAccountLanguageSync(): void {
  const language = useLanguage();
  const accountLanguage = useAccount()?.ui_lang;
  const isOnline = useIsOnline();
  const [updateAccount] = useUpdateAccountMutation();

  useEffect(() => {
    if (isOnline && accountLanguage && accountLanguage !== language)
      void updateAccount({ accountUpdate: { ui_lang: language } });
  }, [isOnline, accountLanguage, language, updateAccount]);
}
