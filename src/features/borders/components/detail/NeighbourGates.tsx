import { listBorders } from '@kervan/domain/gates/borders';
import { borderOf, type Gate } from '@kervan/domain/gates/gate';
import { Section } from '../../../../shared/components/Section';
import { useWords } from '../../../../shared/hooks/useWords';
import { useGates } from '../../hooks/useGates';
import { useTraveller } from '../../hooks/useTraveller';
import { GateList } from '../list/GateList';

export function NeighbourGates({ gate, now }: { gate: Gate; now: number }) {
  const { t } = useWords();
  const { lane } = useTraveller();
  const borders = listBorders(useGates().data ?? [], {
    lane,
    favourites: [],
    position: null,
  });
  const gates = borders.find(({ id }) => id === borderOf(gate))?.gates ?? [];
  if (gates.length < 2) {
    return null;
  }
  return (
    <Section title={t('borders.neighbours')}>
      <GateList gates={gates} except={gate} now={now} />
    </Section>
  );
}
