import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { BottomSheet, type SheetControlProps } from "@/components/ui/BottomSheet";
import { OptionList } from "@/components/ui/OptionList";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { appearanceSelected, type Appearance } from "@/store/preferencesSlice";

const APPEARANCES: Appearance[] = ["system", "light", "dark"];

export function AppearanceSheet({ isOpen, onClose }: SheetControlProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const appearance = useAppSelector((state) => state.preferences.appearance);

  return (
    <BottomSheet isOpen={isOpen} onClose={onClose} title={t("settings.appearance.title")}>
      <OptionList
        label={t("settings.appearance.title")}
        options={APPEARANCES.map((value) => ({ value, label: t(`settings.appearance.${value}`) }))}
        value={appearance}
        onChange={(value) => {
          dispatch(appearanceSelected(value));
          onClose();
        }}
      />
    </BottomSheet>
  );
}
