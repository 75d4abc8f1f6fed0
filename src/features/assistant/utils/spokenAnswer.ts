// The heart of each answer, short enough to listen to while driving.
import type { Answer, AnswerOf } from '@kervan/domain/assistant/answer';
import { roadPrices } from '@kervan/domain/costs/roadPrices';
import { sidesOf } from '@kervan/domain/gates/gate';
import type { Language } from '@kervan/domain/language';
import type { Words } from '../../../shared/hooks/useWords';
import { spokenWords } from '../../../shared/utils/spokenWords';
import type { Exchange } from '../../../store/assistant';
import {
  fuelEntry,
  tollEntries,
  vignetteEntries,
  type PriceEntry,
} from '../../costs/utils/priceListWords';
import { headlineWords, kindsWords } from '../../costs/utils/totalWords';
import { adviceText, gateNames } from '../../routes/utils/adviceWords';
import { weatherWords } from '../../weather/utils/weatherWords';
import {
  leastBusyWords,
  stopDistance,
  stopName,
  stopsTitle,
  totalsWords,
  vignettesWords,
  waitWords,
} from './answerWords';

const MOST_SPOKEN = 3;

/** Those that are null or false are left out. */
type Sentences = (string | null | false | undefined)[];

function ofWaits(
  answer: AnswerOf<'waits'>,
  now: number,
  words: Words,
): Sentences {
  const { t, format } = words;
  return [
    leastBusyWords(answer, words),
    ...answer.waits.slice(0, MOST_SPOKEN).flatMap(wait => {
      const { gate, direction } = wait;
      const { figure, grounds } = waitWords(wait, answer.lane, now, words);
      const country = format.country(sidesOf(gate, direction).to);
      return [
        t('assistant.spoken.wait', { gate: gate.name, country, figure }),
        answer.waits.length === 1 && grounds,
        gate.passportLimited && t('borders.passportLimited'),
      ];
    }),
  ];
}

function ofRoute(answer: AnswerOf<'route'>, words: Words): Sentences {
  const { advice, trip } = answer;
  const { visits } = advice.best;
  return [
    totalsWords(answer, words),
    visits.length > 1 && words.t('routes.via', { name: gateNames(visits) }),
    adviceText(words, { ...advice, visits, keptGateIds: trip.gateIds })
      .headline,
  ];
}

function ofTripCost(answer: AnswerOf<'tripCost'>, words: Words): Sentences {
  const ways = words.t(answer.bothWays ? 'costs.thereAndBack' : 'costs.oneWay');
  return [
    `${ways}: ${headlineWords(answer.cost, words)}`,
    kindsWords(answer.cost, words),
    vignettesWords(answer, words),
  ];
}

function ofStops(answer: AnswerOf<'stops'>, words: Words): Sentences {
  const { t } = words;
  return [
    stopsTitle(answer, words),
    answer.stops.length === 0 && t('assistant.stops.none'),
    ...answer.stops
      .slice(0, MOST_SPOKEN)
      .map(stop =>
        [
          stopName(stop, answer, words),
          stop.is === 'town' && t('assistant.stop.town'),
          stopDistance(stop, answer, words),
        ]
          .filter(Boolean)
          .join(', '),
      ),
  ];
}

function ofPrices(entries: PriceEntry[], { t }: Words): Sentences {
  return entries
    .slice(0, MOST_SPOKEN)
    .map(({ name, amount }) => `${name}: ${amount ?? t('costs.priceMissing')}`);
}

function ofRoadCharges(
  { tariffs, vehicle }: AnswerOf<'roadCharges'>,
  now: number,
  language: Language,
  words: Words,
): Sentences {
  return tariffs.flatMap(tariff => {
    const prices = roadPrices(tariff, vehicle, now);
    const entries = [
      ...vignetteEntries(prices, words),
      ...tollEntries(prices, words),
    ];
    const [rule] = tariff.tollNote[language].split(/[.;] /);
    return [
      `${words.format.country(tariff.country)}: ${rule}`,
      ...(tariffs.length === 1 ? ofPrices(entries, words) : []),
    ];
  });
}

function sentencesOf(
  answer: Answer,
  now: number,
  language: Language,
  words: Words,
): Sentences {
  const { t, format } = words;
  switch (answer.kind) {
    case 'help':
      return [t('assistant.notUnderstood'), t('assistant.abilities')];
    case 'askBack':
      return [t(`assistant.askBack.${answer.missing}`)];
    case 'noRoute':
      return [
        t(`routes.failure.${answer.failure.reason}`, {
          name: answer.failure.subject,
        }),
      ];
    case 'waits':
      return ofWaits(answer, now, words);
    case 'route':
      return ofRoute(answer, words);
    case 'tripCost':
      return ofTripCost(answer, words);
    case 'stops':
      return ofStops(answer, words);
    case 'weather':
      return answer.places.map(
        ({ label, weather }) => `${label}: ${weatherWords(weather, words)}`,
      );
    case 'fuelPrices':
      return answer.tariffs.flatMap(tariff => [
        format.country(tariff.country),
        ...ofPrices(
          answer.fuelTypes.map(fuel => fuelEntry(tariff, fuel, words)),
          words,
        ),
      ]);
    case 'roadCharges':
      return ofRoadCharges(answer, now, language, words);
  }
}

export function spokenAnswer(
  { answer, answeredAt }: Exchange,
  language: Language,
  words: Words,
): string {
  return sentencesOf(answer, answeredAt, language, spokenWords(words))
    .flatMap(sentence => sentence || [])
    .map(sentence => (/[.?]$/.test(sentence) ? sentence : `${sentence}.`))
    .join(' ');
}
