import { XStack } from "@tamagui/stacks";
import { type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Weekday, WeeklyHours } from "@/api/generated/endpoints";
import { FieldFrame } from "@/components/form/FieldFrame";
import { Banner } from "@/components/ui/Banner";
import { BottomSheet, type SheetControlProps } from "@/components/ui/BottomSheet";
import { Button } from "@/components/ui/Button";
import { Chip } from "@/components/ui/Chip";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { DAY_MODES, useDayHoursEditor } from "@/features/hours/useDayHoursEditor";
import { WEEKDAYS } from "@/features/hours/weeklyHours";
import { TimeRangesEditor } from "./TimeRangesEditor";

interface DayHoursSheetProps extends SheetControlProps {
  hours: WeeklyHours;
  weekday: Weekday;
  onChange(hours: WeeklyHours): void;
}

/** Edits one day, and copies the result to the other days that the user selects. */
export function DayHoursSheet(props: DayHoursSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet
      isOpen={props.isOpen}
      onClose={props.onClose}
      title={t(`shops.weekdays.${props.weekday}`)}
    >
      <DayHoursEditor key={props.weekday} {...props} />
    </BottomSheet>
  );
}

function DayHoursEditor({ hours, weekday, onChange, onClose }: DayHoursSheetProps): ReactElement {
  const { t } = useTranslation();
  const editor = useDayHoursEditor(hours, weekday, onChange);
  const { mode, ranges, targetDays, hasEmptyRange } = editor;

  return (
    <>
      <SegmentedControl
        label={t(`shops.weekdays.${weekday}`)}
        options={DAY_MODES.map((value) => ({ value, label: t(`hours.editor.dayModes.${value}`) }))}
        value={mode}
        onChange={editor.setMode}
      />
      {mode === "ranges" && <TimeRangesEditor ranges={ranges} onChange={editor.setRanges} />}
      {hasEmptyRange && <Banner message={t("hours.editor.sameTime")} />}
      <FieldFrame label={t("hours.editor.sameOn")}>
        <XStack role="group" aria-label={t("hours.editor.sameOn")} flexWrap="wrap" columnGap={6}>
          {WEEKDAYS.filter((day) => day !== weekday).map((day) => (
            <Chip
              key={day}
              label={t(`hours.shortDays.${day}`)}
              isSelected={targetDays.includes(day)}
              onPress={() => editor.toggleDay(day)}
            />
          ))}
          {editor.hasOtherWorkingDays && (
            <Chip
              label={t("hours.editor.allWorkingDays")}
              isSelected={editor.hasAllWorkingDays}
              onPress={editor.toggleWorkingDays}
            />
          )}
        </XStack>
      </FieldFrame>
      <Button label={t("hours.editor.done")} isDisabled={hasEmptyRange} onPress={onClose} />
    </>
  );
}
