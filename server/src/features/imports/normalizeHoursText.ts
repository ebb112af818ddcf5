import { normalizeSpelling } from "../geocoding/words.ts";

// Patterns match normalized Latin text, so one serves both Uzbek scripts.
const PHRASES: [pattern: RegExp, replacement: string][] = [
  // Statements that change no day.
  [/bez (vixodnix|pereriv\w*|obeda)( i (vixodnix|pereriv\w*))?( na obed)?/g, " "],
  [/dam olish(siz| kun(lar)?isiz)|tushliksiz|tanaffussiz/g, " "],
  [/(rejim|vremya|chasi|grafik) raboti|ish (vaqti|tartibi)|\bsoat\b/g, " "],
  [/\b(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec) \d\d(-\d\d)? (off|closed)/g, " "],
  [/\bph\b|prazdni\w+( dni)?|bayram\w*( kunlari)?/g, " PH "],
  [/24 ?[/x] ?7|24 (chasa|hours)|kruglosutochno|kecha(yu|-)[ -]?kunduz/g, " 0:00-24:00 "],
  [/y?ejednevno|kajdiy den|har kuni|daily|every ?day/g, " Mo-Su "],
  [/((po|v) )?budn\w+( dni)?|ish kunlari|weekdays/g, " Mo-Fr "],
  [/(((po|v) )?vixodni(y?e|m)( dni)?|dam olish kunlari|weekends?)(?=[ :-]*(s )?\d)/g, " Sa-Su "],
  [/vixodn\w+( den| dni)?|zakrit\w*|krome|dam( olish( kun(lar)?i)?)?\b|yopiq|closed/g, " off "],
  [/(obedenniy )?pereriv( na obed)?|\bobed\b|tushlik|tanaffus|lunch|break/g, " break "],
  [/ ?dan\b|\b(do|po|to|till|until)\b|[\p{Pd}−]/gu, "-"],
  [/ ?gacha\b|\b(s|so|c|ot|v|vo|from|chasov|kuni|kunlari)\b/g, " "],
  [/\b(i|va|and)\b/g, ","],
];

const KEYWORD_PATTERNS = Object.entries({
  Mo: /^(mo|mon|monday|pn|pon\w*|du|dush\w*)$/i,
  Tu: /^(tu|tues?|tuesday|vt|vto\w*|se|sesh\w*)$/i,
  We: /^(we|wed|wednesday|sr|sred\w*|ch|cho|chor\w*)$/i,
  Th: /^(th|thu|thurs?|thursday|cht|chet\w*|pa|pay\w*)$/i,
  Fr: /^(fr|fri|friday|pt|pyat\w*|ju|juma?)$/i,
  Sa: /^(sa|sat|saturday|sb|sub\w*|sh|sha|shan\w*)$/i,
  Su: /^(su|sun|sunday|vs|vsk|vos\w*|ya|yak\w*)$/i,
  PH: /^PH$/,
  off: /^off$/,
  break: /^break$/,
});

const TIME = "(\\d\\d?)(?:[:.-](\\d\\d))? ?([ap]m)?";
const TIME_RANGE = new RegExp(`(?<![\\d:])${TIME} *- *${TIME}(?![\\d:])`, "g");

function formatTime(hour = "", minute = "00", period?: string): string {
  const hourOfDay = period ? (Number(hour) % 12) + (period === "pm" ? 12 : 0) : Number(hour);
  return `${String(hourOfDay).padStart(2, "0")}:${minute}`;
}

/** "9-6" and "9:00-6:00" may end in the evening or in the next morning, so they become "?". */
function formatTimeRange(_: string, ...groups: (string | undefined)[]): string {
  const [startHour, startMinute, startPeriod, endHour = "", endMinute, endPeriod] = groups;
  const isOvernight = Number(endHour) <= Number(startHour);
  const isEvening = !endMinute || (endHour.length === 1 && Number(endHour) > 3);
  if (!endPeriod && isOvernight && isEvening) return "?";
  return ` ${formatTime(startHour, startMinute, startPeriod)}~${formatTime(endHour, endMinute, endPeriod)} `;
}

/**
 * Rewrites hours in Russian, Uzbek or English with the keywords of OpenStreetMap's syntax:
 * "Пн–Сб с 9 до 18, вс — выходной" becomes "Mo-Sa 09:00~18:00,Su off". An unknown word becomes "?".
 */
export function normalizeHoursText(text: string): string {
  return PHRASES.reduce((result, phrase) => result.replace(...phrase), normalizeSpelling(text))
    .replace(TIME_RANGE, formatTimeRange)
    .replace(
      /\p{L}+/gu,
      (word) => KEYWORD_PATTERNS.find(([, pattern]) => pattern.test(word))?.[0] ?? "?",
    )
    .replace(/(?<!\d):|[.()]/g, " ")
    .replace(/(?<=Mo|Tu|We|Th|Fr|Sa|Su) *-[ -]*(?=[MTWFS])/g, "_")
    .replace(/[-\s]+/g, " ")
    .replaceAll("_", "-")
    .replace(/ ?([;,])[ ;,]*/g, "$1")
    .replace(/^[ ;,]+|[ ;,]+$/g, "");
}
