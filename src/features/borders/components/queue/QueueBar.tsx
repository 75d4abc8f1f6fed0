import { useState, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import type { Gate } from '@kervan/domain/gates/gate';
import {
  minutesTaken,
  timedCrossingSchema,
  type TimedCrossing,
} from '@kervan/domain/queue/crossing';
import { likelyLeft, type Queueing } from '@kervan/domain/queue/timer';
import { MINUTE } from '@kervan/domain/time/units';
import { expectedWait } from '@kervan/domain/waits/outlook';
import { Button } from '../../../../shared/components/Button';
import { DeliveryStatus } from '../../../../shared/components/DeliveryStatus';
import { Dialog } from '../../../../shared/components/Dialog';
import { Icon } from '../../../../shared/components/Icon';
import { IconButton } from '../../../../shared/components/IconButton';
import { Column, Row } from '../../../../shared/components/Layout';
import { Text } from '../../../../shared/components/Text';
import { space, useAppTheme } from '../../../../shared/constants/theme';
import { useNow } from '../../../../shared/hooks/useNow';
import { useOutbox } from '../../../../shared/hooks/useOutbox';
import { useWords } from '../../../../shared/hooks/useWords';
import { logFailure } from '../../../../shared/utils/log';
import { discard } from '../../../../store/outbox';
import { setQueueTimer, useQueueTimer } from '../../../../store/queueTimer';
import { useGate } from '../../hooks/useGates';
import { useWaits } from '../../hooks/useWaits';
import { rangeText } from '../../utils/waitWords';

const clearTimer = () => setQueueTimer(null);

function Bar({
  title,
  onClose = clearTimer,
  children,
}: PropsWithChildren<{ title: string; onClose?(): void }>) {
  const { t } = useWords();
  const { tones } = useAppTheme();
  return (
    <Row style={[styles.bar, { backgroundColor: tones.accent.ground }]}>
      <Icon name="timer-outline" tone="accent" />
      <Column gap="none" fill>
        <Text variant="titleSmall">{title}</Text>
        {children}
      </Column>
      <IconButton
        icon="close"
        label={t('borders.queue.close')}
        onPress={onClose}
      />
    </Row>
  );
}

function Running({ gate, timer }: { gate: Gate; timer: Queueing }) {
  const words = useWords();
  const { t, format } = words;
  const [stopping, setStopping] = useState(false);
  const { estimates, patterns } = useWaits();
  const clock = useNow();
  // The timer runs on the time of the fixes, which can be ahead of the phone's.
  const now = Math.max(clock, timer.motion.last.at);
  const expected = expectedWait(
    { ...timer.series, gate, estimates: estimates[gate.id], patterns },
    clock,
    clock,
  );
  const left = likelyLeft(expected, timer.startedAt, now);
  const waited = format.duration(Math.floor((now - timer.startedAt) / MINUTE));

  return (
    <Bar
      title={t('borders.queue.waited', { gate: gate.name, duration: waited })}
      onClose={() => setStopping(true)}
    >
      <Text variant="bodySmall">
        {left
          ? `${t('borders.queue.left', { range: rangeText(words, left) })} · ${t(`borders.kind.${expected.kind}`)}`
          : t('borders.queue.overdue')}
      </Text>
      {stopping && (
        <Dialog
          title={t('borders.queue.stopTitle')}
          onDismiss={() => setStopping(false)}
          action={
            <Button
              kind="danger"
              label={t('borders.queue.stop')}
              onPress={clearTimer}
            />
          }
        >
          <Text>{t('borders.queue.stopText')}</Text>
        </Dialog>
      )}
    </Bar>
  );
}

function Crossed({ gate, crossing }: { gate: Gate; crossing: TimedCrossing }) {
  const { t, format } = useWords();
  const item = useOutbox('crossing', timedCrossingSchema).find(
    ({ payload }) => payload.endedAt === crossing.endedAt,
  );

  function close() {
    clearTimer();
    // No other screen shows a refused timing, so it would stay in the outbox for good.
    if (item?.delivery.state === 'failed') {
      discard(item.id).catch(logFailure('Discarding'));
    }
  }

  return (
    <Bar
      onClose={close}
      title={t('borders.queue.crossed', {
        gate: gate.name,
        duration: format.duration(minutesTaken(crossing)),
      })}
    >
      {item && <DeliveryStatus item={item} />}
    </Bar>
  );
}

/** The queue timer while it runs, and how it ended. */
export function QueueBar() {
  const { t } = useWords();
  const { timer } = useQueueTimer();
  const gate = useGate(timer?.series.gateId);
  if (!timer || !gate) {
    return null;
  }
  switch (timer.phase) {
    case 'watching':
      return null;
    case 'queueing':
      return <Running gate={gate} timer={timer} />;
    case 'crossed':
      return <Crossed gate={gate} crossing={timer.crossing} />;
    case 'abandoned':
      return (
        <Bar title={t('borders.queue.nothingShared')}>
          <Text variant="bodySmall">
            {t(`borders.queue.abandoned.${timer.reason}`)}
          </Text>
        </Bar>
      );
  }
}

const styles = StyleSheet.create({
  bar: {
    paddingStart: space.md,
    paddingEnd: space.xs,
    paddingVertical: space.xs,
  },
});
