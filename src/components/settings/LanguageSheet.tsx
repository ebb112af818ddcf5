import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LanguageOptions } from "@/components/onboarding/LanguageOptions";
import { BottomSheet, type SheetControlProps } from "@/components/ui/BottomSheet";
import { useLanguage } from "@/i18n/languages";
import { useAppDispatch } from "@/store/hooks";
import { languageSelected } from "@/store/preferencesSlice";

export function LanguageSheet({ isOpen, onClose }: SheetControlProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const language = useLanguage();

  return (
    <BottomSheet isOpen={isOpen} onClose={onClose} title={t("settings.language")}>
      <LanguageOptions
        label={t("settings.language")}
        onChange={(choice) => {
          dispatch(languageSelected(choice));
          const isScriptPending = choice.language === "uz" && language !== "uz";
          if (!isScriptPending) onClose();
        }}
      />
    </BottomSheet>
  );
}
