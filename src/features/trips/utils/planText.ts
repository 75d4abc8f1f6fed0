// A plan as plain text, for a message to the rest of the family.
import { isBought } from '@kervan/domain/costs/purchases';
import type { TripCost } from '@kervan/domain/costs/tripCost';
import type { Draft } from '@kervan/domain/trips/draft';
import { haltsAndDrives, type Halt } from '@kervan/domain/trips/drives';
import {
  waysOf,
  type Itineraries,
  type Itinerary,
} from '@kervan/domain/trips/itinerary';
import type { Words } from '../../../shared/hooks/useWords';
import {
  purchaseDetails,
  purchaseTitle,
} from '../../costs/utils/purchaseWords';
import {
  headlineWords,
  kindsWords,
  missingWords,
  sharesWords,
} from '../../costs/utils/totalWords';
import { vehicleWords } from '../../costs/utils/vehicleWords';
import { planDates, planTitle, waitWords } from './planWords';

function haltWords(halt: Halt, words: Words): string {
  const { t, format } = words;
  switch (halt.kind) {
    case 'departure':
    case 'arrival':
      return halt.label;
    case 'border':
      return [halt.gate.name, ...waitWords(halt.wait, words)].join(' · ');
    case 'night':
      return [
        halt.stop.label,
        t('trips.nights', { count: halt.stop.nights }),
        t('trips.driveOn', {
          time: format.dayAndTime(halt.leaveAt, halt.country),
        }),
      ].join(' · ');
  }
}

function wayLines(itinerary: Itinerary, words: Words): string[] {
  const { t, format } = words;
  return [
    `${t(`costs.way.${itinerary.way}`)} · ${format.km(itinerary.route.distanceKm)}`,
    ...haltsAndDrives(itinerary)
      .filter(step => step.kind !== 'drive')
      .map(
        halt =>
          `${format.dayAndTime(halt.at, halt.country)} ${haltWords(halt, words)}`,
      ),
  ];
}

function costLines({ budget }: Draft, cost: TripCost, words: Words): string[] {
  return [
    `${words.t('costs.total')}: ${headlineWords(cost, words)}`,
    missingWords(cost, words),
    kindsWords(cost, words),
    ...sharesWords(cost, budget.people, words).map(
      ({ label, amount }) => `${label}: ${amount}`,
    ),
  ].filter(line => line !== null);
}

function purchaseLines(
  { bought }: Draft,
  { purchases }: TripCost,
  words: Words,
): string[] {
  const lines = purchases.map(purchase =>
    [
      `${isBought(purchase, bought) ? '[x]' : '[ ]'} ${purchaseTitle(purchase, words)}`,
      ...purchaseDetails(purchase, words),
      purchase.kind === 'vignette' ? purchase.vignette.shop : null,
    ]
      .filter(part => part !== null)
      .join(' · '),
  );
  return lines.length > 0 ? [words.t('costs.buy.title'), ...lines] : [];
}

export function planText(
  plan: Draft,
  itineraries: Itineraries,
  cost: TripCost,
  words: Words,
): string {
  return [
    [
      planTitle(plan, words),
      planDates(plan, words),
      vehicleWords(plan.vehicle, words),
    ],
    costLines(plan, cost, words),
    ...waysOf(itineraries).map(itinerary => wayLines(itinerary, words)),
    purchaseLines(plan, cost, words),
    [words.t('trips.localTimes'), words.t('common.disclaimer')],
  ]
    .filter(lines => lines.length > 0)
    .map(lines => lines.join('\n'))
    .join('\n\n');
}
