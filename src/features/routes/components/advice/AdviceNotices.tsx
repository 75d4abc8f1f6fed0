import type { Advice } from '@kervan/domain/routes/advice';
import type { RouteChoice } from '@kervan/domain/routes/choice';
import type { Comparison } from '@kervan/domain/routes/comparison';
import type { Lane } from '@kervan/domain/vehicle';
import { Button } from '../../../../shared/components/Button';
import { Notice } from '../../../../shared/components/Notice';
import { useWords } from '../../../../shared/hooks/useWords';
import { changePlanner } from '../../../../store/planner';
import {
  comparisonValues,
  reasonText,
  turnedAwayText,
} from '../../utils/adviceWords';

/** What has become of the gates that the driver asked for. */
export function OwnGateNotices({
  choice,
  lane,
}: {
  choice: RouteChoice;
  lane: Lane;
}) {
  const words = useWords();
  const { t } = words;
  const { dropped, quicker } = choice;
  return (
    <>
      {dropped.map(({ gate, obstacle }) => (
        <Notice
          key={gate.id}
          tone="warn"
          icon="boom-gate-alert"
          text={
            obstacle
              ? t('routes.advice.cannotUse', {
                  gate: gate.name,
                  reason: turnedAwayText(words, gate, lane, obstacle),
                })
              : t('routes.failure.gateNotOnTheWay', { name: gate.name })
          }
        />
      ))}
      {quicker && (
        <Notice
          tone="accent"
          icon="lightbulb-on-outline"
          text={`${t('routes.advice.saves', comparisonValues(words, quicker))}\n${reasonText(words, quicker)}`}
        >
          <Button
            kind="quiet"
            label={t('routes.advice.takeIt')}
            onPress={() => changePlanner({ gateIds: [] })}
          />
        </Notice>
      )}
    </>
  );
}

/** What could still change the answer. */
export function Caveats({ advice }: { advice: Advice }) {
  const words = useWords();
  const { t } = words;
  const { reason, nearTie, mayBeQuicker, betterOnArrival, lookAgainAt } =
    advice;
  const say = (
    sentence: 'nearTie' | 'mayBeQuicker' | 'betterOnArrival',
    comparison: Comparison,
  ) => t(`routes.advice.${sentence}`, comparisonValues(words, comparison));
  const lookAgain = t('routes.advice.lookAgain');
  return (
    <>
      {nearTie && nearTie.against !== reason?.against && (
        <Notice icon="scale-balance" text={say('nearTie', nearTie)} />
      )}
      {mayBeQuicker && (
        <Notice
          icon="help-circle-outline"
          text={say('mayBeQuicker', mayBeQuicker)}
        />
      )}
      {lookAgainAt.length > 0 && (
        <Notice
          icon="update"
          tone={betterOnArrival ? 'warn' : 'neutral'}
          text={
            betterOnArrival
              ? `${say('betterOnArrival', betterOnArrival)} ${lookAgain}`
              : lookAgain
          }
        />
      )}
    </>
  );
}
