import type { RouteChoice } from '@kervan/domain/routes/choice';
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
