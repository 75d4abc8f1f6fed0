// Days and hours, as drivers name them: Turkish, German, then English.
import { fold } from '../../input/fold';

export const TIME_WORDS = {
  tomorrow: 'yarın*, morgen, tomorrow',
  dayAfterTomorrow: 'öbür gün, yarından sonra, übermorgen, day after tomorrow',
  monday: 'pazartesi, pazartesi günü, montag*, monday*',
  tuesday: 'salı, salı günü, dienstag*, tuesday*',
  wednesday: 'çarşamba, çarşamba günü, mittwoch*, wednesday*',
  thursday: 'perşembe, perşembe günü, donnerstag*, thursday*',
  friday: 'cuma, cuma günü, freitag*, friday*',
  saturday: `
    cumartesi, cumartesi günü, hafta sonu-, haftasonu-, samstag*, wochenende, saturday*, weekend*`,
  sunday: 'pazar, pazar günü, sonntag*, sunday*',

  morning:
    'sabah-, früh, morgens, heute morgen, am morgen, vormittag*, morning',
  noon: 'öğle, öğlen, mittag*, noon, midday',
  afternoon: 'öğleden sonra, nachmittag*, afternoon',
  evening: 'akşam-, abend, abends, evening',
  night: 'gece-, nacht, nachts, night, tonight, midnight',

  /** The past, and what lies beyond the coming week. */
  otherTime: `
    dün, dünkü, geçen hafta, geçen yıl, geçen sene, haftaya, gelecek hafta, gelecek ay, seneye, gün sonra,
    hafta sonra, yaz, yazın, kışın, bayram-, ocak-, şubat-, mart-, nisan-, mayıs-, haziran-, temmuz-, ağustos-,
    eylül-, ekim-, kasım-, aralık-,
    gestern, vorgestern, letzte*, nächste woche, nächsten monat, nächstes jahr, tagen, wochen, sommer*, winter,
    ferien, ostern, weihnachten, januar, februar, märz, april, mai, juni, juli, august, september, oktober,
    november, dezember,
    yesterday, last, ago, next week, next month, next year, weeks, summer, easter, christmas, january, february,
    march, in may, june, july, october, december`,
};

export interface Clock {
  /** "In 3 hours". */
  hoursAhead: number | null;
  /** "At 18:30" is 18.5. */
  hour: number | null;
  /** "15.07." or "in 3 days", which are not worked out. */
  hasDate: boolean;
}

const SPOKEN_NUMBERS = [
  'bir|einer|one|an',
  'iki|zwei|two',
  'uc|drei|three',
  'dort|vier|four',
  'bes|funf|five',
  'alti|sechs|six',
];
const COUNT = `(\\d{1,2}|${SPOKEN_NUMBERS.join('|')})`;
const HOURS_AHEAD = [
  new RegExp(`\\bin ${COUNT} ?(?:hours?|h|stunden?|std)\\b`),
  new RegExp(`\\b${COUNT} (?:saat sonra|saat icinde|saate)\\b`),
];
const TIME = '([01]?\\d|2[0-4])(?:[:.]([0-5]\\d))?';
const TIMES_OF_DAY = [
  new RegExp(
    `(?:\\b(?:at|around|um|gegen|saat) |(?<=\\b(?:sabah|oglen?|ogleden sonra|aksam|gece) ))${TIME}(?: ?(am|pm|uhr)|'?[dt][ae])?\\b`,
  ),
  new RegExp(`\\b${TIME}(am| ?pm| ?uhr)\\b`),
  /\b([01]?\d|2[0-4]):([0-5]\d)(?:'?[dt][ae])?\b/,
];
const DATE = /\b\d{1,2}[./]\d{1,2}\b|\bin \w+ days\b|\b\d{1,2}(st|nd|rd|th)\b/;

function firstMatch(patterns: RegExp[], text: string): string[] {
  return patterns.map(pattern => pattern.exec(text)).find(Boolean) ?? [];
}

function numberFrom(count: string): number {
  const spoken = SPOKEN_NUMBERS.findIndex(names =>
    names.split('|').includes(count),
  );
  return spoken < 0 ? Number(count) : spoken + 1;
}

/** Takes the figures that tell a time out of the text. */
export function takeClock(text: string): { clock: Clock; rest: string } {
  const folded = fold(text);
  const [ahead = '', count] = firstMatch(HOURS_AHEAD, folded);
  const [time = '', hour, minutes = 0, unit] = firstMatch(TIMES_OF_DAY, folded);
  const rest = folded.replace(ahead, ' ').replace(time, ' ');
  const afterNoon = unit?.endsWith('pm') && Number(hour) < 12 ? 12 : 0;
  return {
    rest,
    clock: {
      hoursAhead: count ? numberFrom(count) : null,
      hour: hour ? Number(hour) + afterNoon + Number(minutes) / 60 : null,
      hasDate: DATE.test(rest),
    },
  };
}
