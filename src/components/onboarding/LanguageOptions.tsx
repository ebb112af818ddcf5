import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { OptionList } from "@/components/ui/OptionList";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { useLanguageChoice, useLanguageOptions, type LanguageChoice } from "@/i18n/languages";

/** Each script under its own name, so that it is legible in either. */
const SCRIPT_OPTIONS = [
  { value: "latin", label: "Lotin" },
  { value: "cyrillic", label: "Кирилл" },
] as const;

interface LanguageOptionsProps {
  label: string;
  onChange(choice: LanguageChoice): void;
}

/** The interface languages and, while Uzbek is chosen, its two scripts. */
export function LanguageOptions({ label, onChange }: LanguageOptionsProps): ReactElement {
  const { t } = useTranslation();
  const choice = useLanguageChoice();
  const options = useLanguageOptions();

  return (
    <OptionList
      label={label}
      options={options}
      value={choice.language}
      onChange={(language) => onChange({ ...choice, language })}
      selectedDetail={
        choice.language === "uz" && (
          <SegmentedControl
            label={t("formats.script")}
            options={SCRIPT_OPTIONS}
            value={choice.script}
            onChange={(script) => onChange({ ...choice, script })}
          />
        )
      }
    />
  );
}
