import { useState } from "react";
import type { TimeRange, Weekday, WeeklyHours } from "@/api/generated/endpoints";
import { buildWeeklyHours, DEFAULT_RANGE, listWorkingDays } from "./hoursEditing";
import { isWholeDay, WHOLE_DAY } from "./weeklyHours";

export const DAY_MODES = ["ranges", "wholeDay", "dayOff"] as const;
type DayMode = (typeof DAY_MODES)[number];

interface DayEdit {
  mode: DayMode;
  ranges: TimeRange[];
  /** The edited day, and the days that it is copied to. */
  targetDays: Weekday[];
}

interface DayHoursEditor extends DayEdit {
  hasEmptyRange: boolean;
  hasOtherWorkingDays: boolean;
  hasAllWorkingDays: boolean;
  setMode(mode: DayMode): void;
  setRanges(ranges: TimeRange[]): void;
  toggleDay(day: Weekday): void;
  toggleWorkingDays(): void;
}

function getDayMode(ranges: TimeRange[]): DayMode {
  if (ranges.length === 0) return "dayOff";
  return isWholeDay(ranges) ? "wholeDay" : "ranges";
}

function hasEmptyRange({ mode, ranges }: DayEdit): boolean {
  return mode === "ranges" && ranges.some((range) => range.opens_at === range.closes_at);
}

/** Each valid edit reaches `onChange` at once, so closing the editor in any way loses nothing. */
export function useDayHoursEditor(
  hours: WeeklyHours,
  weekday: Weekday,
  onChange: (hours: WeeklyHours) => void,
): DayHoursEditor {
  const [initialHours] = useState(hours);
  const [edit, setEdit] = useState<DayEdit>(() => {
    const mode = getDayMode(hours[weekday]);
    const ranges = mode === "ranges" ? hours[weekday] : [DEFAULT_RANGE];
    return { mode, ranges, targetDays: [weekday] };
  });
  const { targetDays } = edit;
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

  return {
    ...edit,
    hasEmptyRange: hasEmptyRange(edit),
    hasOtherWorkingDays: workingDays.some((day) => day !== weekday),
    hasAllWorkingDays,
    setMode: (mode) => updateEdit({ mode }),
    setRanges: (ranges) => updateEdit({ ranges }),
    toggleDay(day) {
      const otherDays = targetDays.filter((other) => other !== day);
      updateEdit({ targetDays: targetDays.includes(day) ? otherDays : [...targetDays, day] });
    },
    toggleWorkingDays: () =>
      updateEdit({ targetDays: hasAllWorkingDays ? [weekday] : [weekday, ...workingDays] }),
  };
}
