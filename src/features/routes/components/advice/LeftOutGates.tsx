import type { LeftOutGate } from '@kervan/domain/routes/advice';
import type { Lane } from '@kervan/domain/vehicle';
import { Fold } from '../../../../shared/components/Fold';
import { ListRow } from '../../../../shared/components/ListRow';
import { useWords } from '../../../../shared/hooks/useWords';
import { turnedAwayText } from '../../utils/adviceWords';

export function LeftOutGates({
  gates,
  lane,
}: {
  gates: LeftOutGate[];
  lane: Lane;
}) {
  const words = useWords();
  if (gates.length === 0) {
    return null;
  }
  return (
    <Fold
      rows
      icon="boom-gate-alert"
      title={words.t('routes.advice.leftOut', { count: gates.length })}
    >
      {gates.map(({ gate, obstacle }) => (
        <ListRow
          key={gate.id}
          title={gate.name}
          detail={turnedAwayText(words, gate, lane, obstacle)}
        />
      ))}
    </Fold>
  );
}
