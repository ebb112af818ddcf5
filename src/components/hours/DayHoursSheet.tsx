import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { XStack } from "tamagui";
import type { TimeRange, Weekday, WeeklyHours } from "@/api/generated/endpoints";
import { FieldFrame } from "@/components/form/FieldFrame";
import { Banner } from "@/components/ui/Banner";
import { BottomSheet, type SheetControlProps } from "@/components/ui/BottomSheet";
import { Button } from "@/components/ui/Button";
import { Chip } from "@/components/ui/Chip";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { buildWeeklyHours, DEFAULT_RANGE, listWorkingDays } from "@/features/hours/hoursEditing";
import { isWholeDay, WEEKDAYS, WHOLE_DAY } from "@/features/hours/weeklyHours";
import { TimeRangesEditor } from "./TimeRangesEditor";

const DAY_MODES = ["ranges", "wholeDay", "dayOff"] as const;
type DayMode = (typeof DAY_MODES)[number];

function getDayMode(ranges: TimeRange[]): DayMode {
  if (ranges.length === 0) return "dayOff";
  return isWholeDay(ranges) ? "wholeDay" : "ranges";
}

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

interface DayEdit {
  mode: DayMode;
  ranges: TimeRange[];
  targetDays: Weekday[];
}

function hasEmptyRange({ mode, ranges }: DayEdit): boolean {
  return mode === "ranges" && ranges.some((range) => range.opens_at === range.closes_at);
}

/** Each valid edit applies at once, so closing the sheet in any way loses nothing. */
function DayHoursEditor({ hours, weekday, onChange, onClose }: DayHoursSheetProps): ReactElement {
  const { t } = useTranslation();
  const [initialHours] = useState(hours);
  const [edit, setEdit] = useState<DayEdit>(() => {
    const mode = getDayMode(hours[weekday]);
    const ranges = mode === "ranges" ? hours[weekday] : [DEFAULT_RANGE];
    return { mode, ranges, targetDays: [weekday] };
  });
  const { mode, ranges, targetDays } = edit;
  const workingDays = listWorkingDays(initialHours);
  const hasAllWorkingDays = workingDays.every((day) => targetDays.includes(day));

  function updateEdit(changes: Partial<DayEdit>): void {
    const next = { ...edit, ...changes };
    setEdit(next);
    if (hasEmptyRange(next)) return;
    const dayHours = { ranges: next.ranges, wholeDay: [WHOLE_DAY], dayOff: [] }[next.mode];
    onChange(
      buildWeeklyHours((day) => (next.targetDays.includes(day) ? dayHours : initialHours[day])),
    );
  }

  function toggleDay(day: Weekday): void {
    const otherDays = targetDays.filter((other) => other !== day);
    updateEdit({ targetDays: targetDays.includes(day) ? otherDays : [...targetDays, day] });
  }

  return (
    <>
      <SegmentedControl
        label={t(`shops.weekdays.${weekday}`)}
        options={DAY_MODES.map((value) => ({ value, label: t(`hours.editor.dayModes.${value}`) }))}
        value={mode}
        onChange={(value) => updateEdit({ mode: value })}
      />
      {mode === "ranges" && (
        <TimeRangesEditor ranges={ranges} onChange={(value) => updateEdit({ ranges: value })} />
      )}
      {hasEmptyRange(edit) && <Banner message={t("hours.editor.sameTime")} />}
      <FieldFrame label={t("hours.editor.sameOn")}>
        <XStack role="group" aria-label={t("hours.editor.sameOn")} flexWrap="wrap" columnGap={6}>
          {WEEKDAYS.filter((day) => day !== weekday).map((day) => (
            <Chip
              key={day}
              label={t(`hours.shortDays.${day}`)}
              isSelected={targetDays.includes(day)}
              onPress={() => toggleDay(day)}
            />
          ))}
          {workingDays.some((day) => day !== weekday) && (
            <Chip
              label={t("hours.editor.allWorkingDays")}
              isSelected={hasAllWorkingDays}
              onPress={() =>
                updateEdit({
                  targetDays: hasAllWorkingDays ? [weekday] : [weekday, ...workingDays],
                })
              }
            />
          )}
        </XStack>
      </FieldFrame>
      <Button label={t("hours.editor.done")} isDisabled={hasEmptyRange(edit)} onPress={onClose} />
    </>
  );
}
