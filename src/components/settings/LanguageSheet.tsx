import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { BottomSheet, type SheetControlProps } from "@/components/ui/BottomSheet";
import { OptionList } from "@/components/ui/OptionList";
import { LANGUAGE_OPTIONS, useLanguage } from "@/i18n/languages";
import { useAppDispatch } from "@/store/hooks";
import { languageSelected } from "@/store/preferencesSlice";

export function LanguageSheet({ isOpen, onClose }: SheetControlProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  return (
    <BottomSheet isOpen={isOpen} onClose={onClose} title={t("settings.language")}>
      <OptionList
        label={t("settings.language")}
        options={LANGUAGE_OPTIONS}
        value={useLanguage()}
        onChange={(language) => {
          dispatch(languageSelected(language));
          onClose();
        }}
      />
    </BottomSheet>
  );
}
