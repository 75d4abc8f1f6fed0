// Where a price comes from, and what it takes for granted.
import type { CostLine, Evidence } from '@kervan/domain/costs/line';
import type { Provenance } from '@kervan/domain/costs/tariff';
import type { Words } from '../../../shared/hooks/useWords';

/** As exactly as it is known: "2026", "October 2026" or "21 Oct 2026". */
function dateWords(date: string, { format }: Words): string {
  const [year, month, day] = date.split('-');
  if (!month) {
    return date;
  }
  const at = new Date(`${year}-${month}-${day ?? '01'}T12:00:00`).getTime();
  return day ? format.date(at) : `${format.month(at)} ${year}`;
}

export function sourceWords(
  { source, date, basis }: Provenance,
  words: Words,
): string {
  const { t } = words;
  const cited = t('costs.source', {
    source: source ?? t('costs.sourceUnknown'),
    date: dateWords(date, words),
  });
  return basis === 'published'
    ? cited
    : `${cited} ${t(`costs.basis.${basis}`)}`;
}

export function evidenceWords(evidence: Evidence, words: Words): string[] {
  const { t } = words;
  const { category, assumptions, earlierYear: year } = evidence;
  const assumed = assumptions.map(name => t(`costs.assumption.${name}`));
  return [
    sourceWords(evidence, words),
    year !== null && t('costs.earlierYearWhy', { year }),
    category !== null && t('costs.category', { category }),
    assumed.length > 0 && t('costs.assumes', { list: assumed.join('; ') }),
  ].filter(sentence => sentence !== false);
}

/** What a line's amount rests on, or why it has none. */
export function groundsWords(line: CostLine, words: Words): string[] {
  const { t } = words;
  if (line.evidence) {
    return evidenceWords(line.evidence, words);
  }
  if (line.eur !== null) {
    return [t('costs.line.ownPrice')];
  }
  return [
    line.kind === 'night'
      ? t('costs.line.nightUnpriced')
      : t('costs.line.unpriced'),
  ];
}
