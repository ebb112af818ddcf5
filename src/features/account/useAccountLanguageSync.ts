import { useEffect, useRef } from "react";
import { api, type Account, type AccountUpdate } from "@/api/generated/endpoints";
import { useIsOnline } from "@/hooks/deviceStatus";
import { useLanguageChoice } from "@/i18n/languages";
import { useAppDispatch } from "@/store/hooks";
import { useAccount } from "./useAccount";

// `updateAccount` without its tags: responses follow Accept-Language, so this write changes none.
const { saveAccountLanguage } = api.injectEndpoints({
  endpoints: (build) => ({
    saveAccountLanguage: build.mutation<Account, Pick<AccountUpdate, "ui_lang" | "ui_script">>({
      query: (body) => ({ url: "/account", method: "PATCH", body }),
    }),
  }),
}).endpoints;

/**
 * Copies the interface language and script to the account, which the server uses for SMS, and
 * refetches workers' descriptions when the user changes either.
 */
export function useAccountLanguageSync(): void {
  const dispatch = useAppDispatch();
  const { language, script } = useLanguageChoice();
  const account = useAccount();
  const isOutdated = account && (account.ui_lang !== language || account.ui_script !== script);
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isOnline || !isOutdated) return;
    const update = { ui_lang: language, ui_script: script };
    void dispatch(saveAccountLanguage.initiate(update, { track: false })).then(({ data }) => {
      if (data) dispatch(api.util.updateQueryData("getAccount", undefined, () => data));
    });
  }, [dispatch, isOnline, isOutdated, language, script]);

  const locale = `${language}-${script}`;
  const fetchedLocaleRef = useRef(locale);
  useEffect(() => {
    if (fetchedLocaleRef.current !== locale) dispatch(api.util.invalidateTags(["Workers"]));
    fetchedLocaleRef.current = locale;
  }, [dispatch, locale]);
}
