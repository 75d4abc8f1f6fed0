import { sidesOf } from '@kervan/domain/gates/gate';
import { pastHours } from '@kervan/domain/waits/history';
import { hoursAhead, quietestHours } from '@kervan/domain/waits/hoursAhead';
import { Card } from '../../../../shared/components/Card';
import { FeedStatus } from '../../../../shared/components/FeedStatus';
import { Notice } from '../../../../shared/components/Notice';
import { Section } from '../../../../shared/components/Section';
import { Text } from '../../../../shared/components/Text';
import { useWords } from '../../../../shared/hooks/useWords';
import { useHistory } from '../../hooks/useWaits';
import { roughDuration, spanText } from '../../utils/waitWords';
import type { OutlookProps } from '../detail/WaitCard';
import { WaitChart } from './WaitChart';

export function PastAndAhead({ outlook, now }: OutlookProps) {
  const words = useWords();
  const { t, format } = words;
  const { gate, direction, lane } = outlook;
  const history = useHistory(gate.id);
  const country = sidesOf(gate, direction).from;

  const past = pastHours(
    history.data ?? [],
    { gateId: gate.id, direction, lane },
    now,
  );
  const ahead = hoursAhead(outlook, now);
  const quietest = quietestHours(ahead);
  const observed = spanText(
    words,
    past.map(({ minutes }) => minutes),
  );
  const expected = spanText(
    words,
    ahead.map(({ wait }) => wait?.minutes ?? null),
  );
  const drawable = observed !== null || expected !== null;

  return (
    <Section title={t('borders.chart.title')}>
      <Card>
        {drawable && (
          <WaitChart past={past} ahead={ahead} country={country} now={now} />
        )}
        {history.data && !history.error ? (
          <Text variant="bodySmall" tone="neutral">
            {observed
              ? t('borders.chart.observed', { range: observed })
              : t('borders.chart.nothingObserved')}{' '}
            {expected
              ? t('borders.chart.expected', { range: expected })
              : t('borders.chart.noForecast')}{' '}
            {drawable &&
              t('borders.clockOf', { country: format.country(country) })}
          </Text>
        ) : (
          <FeedStatus feed={history} />
        )}
        {quietest && (
          <Notice
            tone="good"
            icon="clock-check-outline"
            text={t('borders.chart.quietest', {
              from: format.dayAndTime(quietest.from, country),
              to: format.time(quietest.to, country),
              duration: roughDuration(words, quietest.minutes),
            })}
          />
        )}
      </Card>
    </Section>
  );
}
