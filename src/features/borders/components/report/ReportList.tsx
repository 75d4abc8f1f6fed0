import { StyleSheet } from 'react-native';
import type { Gate } from '@kervan/domain/gates/gate';
import { isRemote } from '@kervan/domain/waits/report';
import { Button } from '../../../../shared/components/Button';
import { Card, RowsCard } from '../../../../shared/components/Card';
import { DeliveryStatus } from '../../../../shared/components/DeliveryStatus';
import { FeedStatus } from '../../../../shared/components/FeedStatus';
import { Column, Row } from '../../../../shared/components/Layout';
import { Section } from '../../../../shared/components/Section';
import { Text } from '../../../../shared/components/Text';
import { space } from '../../../../shared/constants/theme';
import { useWords } from '../../../../shared/hooks/useWords';
import { useOwnReports, useReports } from '../../hooks/useReports';
import { FlagReportButton } from './FlagReportButton';
import { ReportSummary } from './ReportSummary';

interface Props {
  gate: Gate;
  now: number;
}

/** The driver's own reports that are pending or were refused. */
export function UnsentReports({ gate, now }: Props) {
  return useOwnReports(gate.id)
    .filter(({ delivery }) => delivery.state !== 'sent')
    .map(item => (
      <Card key={item.id}>
        <ReportSummary
          gate={gate}
          report={{
            ...item.payload,
            createdAt: item.madeAt,
            remote: isRemote(item.payload.position, gate),
          }}
          now={now}
        />
        <DeliveryStatus item={item} />
      </Card>
    ));
}

export function ReportList({ gate, now }: Props) {
  const { t } = useWords();
  const { feed, reports, showMore } = useReports(gate.id, now);
  const own = useOwnReports(gate.id);

  return (
    <Section title={t('borders.report.list')}>
      {reports.length > 0 && (
        <RowsCard>
          {reports.map(report => {
            const sent = own.find(
              ({ delivery }) =>
                delivery.state === 'sent' && delivery.publishedId === report.id,
            );
            return (
              <Row key={report.id} style={styles.report}>
                <Column gap="xs" fill>
                  <ReportSummary gate={gate} report={report} now={now} />
                  {sent && <DeliveryStatus item={sent} />}
                </Column>
                {!sent && <FlagReportButton reportId={report.id} />}
              </Row>
            );
          })}
          {showMore && (
            <Button
              kind="quiet"
              label={t('borders.report.older')}
              onPress={showMore}
            />
          )}
        </RowsCard>
      )}
      {feed.data && reports.length === 0 && (
        <Text tone="neutral">{t('borders.report.none')}</Text>
      )}
      {(!feed.data || feed.error) && <FeedStatus feed={feed} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  report: { paddingHorizontal: space.md, paddingVertical: space.sm + space.xs },
});
