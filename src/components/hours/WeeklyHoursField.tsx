import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useState, type ReactElement } from "react";
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { Weekday, WeeklyHours } from "@/api/generated/endpoints";
import { FieldFrame } from "@/components/form/FieldFrame";
import { Icon } from "@/components/ui/Icon";
import { ListGroup } from "@/components/ui/ListGroup";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { ALWAYS_OPEN_HOURS, DEFAULT_HOURS } from "@/features/hours/hoursEditing";
import { formatDayHours, isAlwaysOpen, WEEKDAYS } from "@/features/hours/weeklyHours";
import { TOUCH_TARGET } from "@/theme/metrics";
import { DayHoursSheet } from "./DayHoursSheet";

const MODES = ["schedule", "always", "unlisted"] as const;
type Mode = (typeof MODES)[number];

function getMode(hours: WeeklyHours | null): Mode {
  if (!hours) return "unlisted";
  return isAlwaysOpen(hours) ? "always" : "schedule";
}

interface WeeklyHoursFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  /** Validate it with `createWeeklyHoursSchema`. */
  name: FieldPathByValue<Values, WeeklyHours | null>;
  label: string;
  hint?: string;
}

/** Edits the API's `WeeklyHours` as they are, so a day that the user does not edit is unchanged. */
export function WeeklyHoursField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: WeeklyHoursFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const hours: WeeklyHours | null = field.value;
  const mode = getMode(hours);
  const [lastSchedule, setLastSchedule] = useState(DEFAULT_HOURS);
  const [sheet, setSheet] = useState({ weekday: "monday" as Weekday, isOpen: false });

  function selectMode(nextMode: Mode): void {
    if (nextMode === mode) return;
    if (hours && mode === "schedule") setLastSchedule(hours);
    field.onChange({ schedule: lastSchedule, always: ALWAYS_OPEN_HOURS, unlisted: null }[nextMode]);
  }

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <SegmentedControl
        label={label}
        options={MODES.map((value) => ({ value, label: t(`hours.editor.modes.${value}`) }))}
        value={mode}
        onChange={selectMode}
      />
      {hours && mode === "schedule" && (
        <ListGroup>
          {WEEKDAYS.map((weekday) => (
            <Touchable
              key={weekday}
              style={styles.row}
              onPress={() => setSheet({ weekday, isOpen: true })}
            >
              <Text variant="bodyStrong" flex={1}>
                {t(`shops.weekdays.${weekday}`)}
              </Text>
              <Text
                flexShrink={1}
                textAlign="right"
                color={hours[weekday].length > 0 ? "$textPrimary" : "$textSecondary"}
              >
                {formatDayHours(t, hours[weekday]).replaceAll(", ", "\n")}
              </Text>
              <Icon icon={ChevronRight} size={18} color="textSecondary" />
            </Touchable>
          ))}
        </ListGroup>
      )}
      <DayHoursSheet
        {...sheet}
        hours={hours ?? lastSchedule}
        onChange={field.onChange}
        onClose={() => setSheet({ ...sheet, isOpen: false })}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingLeft: 16,
    paddingRight: 10,
    paddingVertical: 6,
  },
});
