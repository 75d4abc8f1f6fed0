import type { Fix } from '@kervan/domain/geo';
import type { Advice } from '@kervan/domain/routes/advice';
import type { Comparison } from '@kervan/domain/routes/comparison';
import { Button } from '../../../../shared/components/Button';
import { Card } from '../../../../shared/components/Card';
import { FailureNotice } from '../../../../shared/components/FailureNotice';
import { Icon } from '../../../../shared/components/Icon';
import { Row } from '../../../../shared/components/Layout';
import { Text } from '../../../../shared/components/Text';
import type { Tone } from '../../../../shared/constants/theme';
import { useLocate } from '../../../../shared/hooks/useLocate';
import { useOnline } from '../../../../shared/hooks/useOnline';
import { useWords } from '../../../../shared/hooks/useWords';
import type { IconName } from '../../../../shared/types/icon';
import { planOnFrom } from '../../../../store/planner';
import { comparisonValues, winsByDefault } from '../../utils/adviceWords';

function Caveat({
  icon,
  text,
  tone,
}: {
  icon: IconName;
  text: string;
  tone?: Tone;
}) {
  return (
    <Row>
      <Icon name={icon} tone={tone} />
      <Text fill tone={tone}>
        {text}
      </Text>
    </Row>
  );
}

function LookAgain() {
  const { t } = useWords();
  const { mutate, isPending, error } = useLocate();
  // Offline, it would swap the kept journey for one that cannot be fetched.
  const online = useOnline();
  const onSuccess = ({ lat, lng }: Fix) =>
    planOnFrom({ label: t('routes.search.myLocation'), lat, lng });
  return (
    <>
      <Caveat icon="update" text={t('routes.advice.lookAgain')} />
      <Button
        kind="quiet"
        icon="crosshairs-gps"
        label={t('routes.advice.fromHere')}
        busy={isPending}
        disabled={!online}
        onPress={() => mutate(undefined, { onSuccess })}
      />
      <FailureNotice error={error} />
    </>
  );
}

/** What could still change the answer. */
export function Caveats({ advice }: { advice: Advice }) {
  const words = useWords();
  const { reason, mayBeQuicker, betterOnArrival, lookAgainAt } = advice;
  const tieIsHeadline =
    advice.nearTie?.against === reason?.against && !winsByDefault(advice);
  const nearTie = tieIsHeadline ? null : advice.nearTie;
  const say = (
    sentence: 'nearTie' | 'mayBeQuicker' | 'betterOnArrival',
    comparison: Comparison,
  ) =>
    words.t(`routes.advice.${sentence}`, comparisonValues(words, comparison));
  if (!nearTie && !mayBeQuicker && lookAgainAt.length === 0) {
    return null;
  }
  return (
    <Card>
      {nearTie && (
        <Caveat icon="scale-balance" text={say('nearTie', nearTie)} />
      )}
      {mayBeQuicker && (
        <Caveat
          icon="help-circle-outline"
          text={say('mayBeQuicker', mayBeQuicker)}
        />
      )}
      {betterOnArrival && (
        <Caveat
          icon="clock-alert-outline"
          tone="warn"
          text={say('betterOnArrival', betterOnArrival)}
        />
      )}
      {lookAgainAt.length > 0 && <LookAgain />}
    </Card>
  );
}
