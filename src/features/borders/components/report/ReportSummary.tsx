import type { Gate } from '@kervan/domain/gates/gate';
import type { ReportPayload } from '@kervan/domain/waits/report';
import { Badge } from '../../../../shared/components/Badge';
import { Column, Row } from '../../../../shared/components/Layout';
import { Text } from '../../../../shared/components/Text';
import { useWords } from '../../../../shared/hooks/useWords';
import { directionText } from '../../utils/waitWords';

interface Props {
  gate: Gate;
  report: Omit<ReportPayload, 'position'> & {
    createdAt: number;
    remote: boolean;
  };
  now: number;
}

export function ReportSummary({ gate, report, now }: Props) {
  const words = useWords();
  const { t, format } = words;
  const facts = [
    t(`vehicleClass.${report.lane}`),
    directionText(words, gate, report.direction),
  ];
  if (report.lanesOpen !== null) {
    facts.push(t('borders.report.lanesOpenCount', { count: report.lanesOpen }));
  }
  return (
    <Column gap="xs" accessible>
      <Row wrap>
        <Text variant="titleMedium">{format.duration(report.minutes)}</Text>
        <Text variant="bodySmall" tone="neutral">
          {format.age(report.createdAt, now)}
        </Text>
        {report.stillWaiting && (
          <Badge tone="warn" label={t('borders.report.notYetCrossed')} />
        )}
        {report.remote && (
          <Badge icon="map-marker-off" label={t('borders.report.remote')} />
        )}
      </Row>
      <Text variant="bodySmall" tone="neutral">
        {facts.join(' · ')}
      </Text>
      {report.note ? <Text>{report.note}</Text> : null}
    </Column>
  );
}
