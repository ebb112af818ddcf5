const UZBEKISTAN_TIME_ZONES = ["Asia/Tashkent", "Asia/Samarkand"];

/**
 * Uzbekistan's public holidays as MM/DD, by calendar. Roʻza hayit and Qurbon hayit are decreed each
 * year, and can fall a day after their Umm al-Qura dates.
 */
const DATES_BY_CALENDAR = {
  gregory: ["01/01", "03/08", "03/21", "05/09", "09/01", "10/01", "12/08"],
  "islamic-umalqura": ["10/01", "12/10"],
};

const CALENDARS = Object.entries(DATES_BY_CALENDAR).map(([calendar, dates]) => ({
  dates,
  formatter: new Intl.DateTimeFormat("en-US", {
    calendar,
    timeZone: "Asia/Tashkent",
    month: "2-digit",
    day: "2-digit",
  }),
}));

/** False in a `timeZone` outside Uzbekistan, whose holidays are unknown. */
export function isPublicHoliday(instant: Date, timeZone: string): boolean {
  return (
    UZBEKISTAN_TIME_ZONES.includes(timeZone) &&
    CALENDARS.some(({ dates, formatter }) => dates.includes(formatter.format(instant)))
  );
}
