import { useState, type PropsWithChildren } from 'react';
import { unfoldedGates } from '@kervan/domain/gates/borders';
import type { Gate } from '@kervan/domain/gates/gate';
import { leastBusy } from '@kervan/domain/waits/leastBusy';
import { RowsCard } from '../../../../shared/components/Card';
import { useWords } from '../../../../shared/hooks/useWords';
import { useSettings } from '../../../../store/settings';
import { useDetours } from '../../hooks/useDetours';
import { useTraveller } from '../../hooks/useTraveller';
import { useWaits } from '../../hooks/useWaits';
import { PassportSwitch } from '../PassportSwitch';
import { GateRow } from './GateRow';
import { MoreGatesButton } from './MoreGatesButton';

interface Props {
  /** All the gates of one border, in order. */
  gates: Gate[];
  /** A gate that competes for least busy, but has no row. */
  except?: Gate;
  now: number;
}

/** A border's main gates, with the rest folded. Its children are further rows. */
export function GateList({
  gates,
  except,
  now,
  children,
}: PropsWithChildren<Props>) {
  const { t, format } = useWords();
  const [unfolded, setUnfolded] = useState(false);
  const { estimates, patterns } = useWaits();
  const favourites = useSettings(({ favouriteGates }) => favouriteGates);
  const best = leastBusy(gates, estimates, useTraveller(), now);
  const detourOf = useDetours(gates, now);

  const listed = gates.filter(gate => gate !== except);
  const main = unfoldedGates(
    listed,
    best ? [...favourites, best.gateId] : favourites,
  );
  const shown = unfolded ? listed : main;
  const folded = listed.length - main.length;
  const mark =
    best &&
    t('borders.leastBusy', {
      duration: format.duration(best.savesMinutes),
      gate: gates.find(({ id }) => id === best.comparedWith)?.name,
    });

  return (
    <RowsCard>
      {shown.map(gate => (
        <GateRow
          key={gate.id}
          gate={gate}
          estimates={estimates[gate.id]}
          patterns={patterns}
          now={now}
          mark={gate.id === best?.gateId ? mark : null}
          {...detourOf(gate)}
        />
      ))}
      {shown.some(({ passportLimited }) => passportLimited) && (
        <PassportSwitch />
      )}
      {folded > 0 && (
        <MoreGatesButton
          count={folded}
          unfolded={unfolded}
          onChange={setUnfolded}
        />
      )}
      {children}
    </RowsCard>
  );
}
