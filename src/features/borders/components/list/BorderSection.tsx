import { useNavigation } from '@react-navigation/native';
import type { Border } from '@kervan/domain/gates/borders';
import { sidesOf, type Gate } from '@kervan/domain/gates/gate';
import { allowanceAt } from '@kervan/domain/waits/expectedWait';
import { currentEstimate } from '@kervan/domain/waits/gateEstimates';
import { usualWait } from '@kervan/domain/waits/outlook';
import { CountryOval } from '../../../../shared/components/CountryOval';
import { Column, Row } from '../../../../shared/components/Layout';
import { ListRow } from '../../../../shared/components/ListRow';
import { Text } from '../../../../shared/components/Text';
import { useWords } from '../../../../shared/hooks/useWords';
import { useTraveller } from '../../hooks/useTraveller';
import { useWaits } from '../../hooks/useWaits';
import {
  allowanceCaveat,
  directionText,
  rangeText,
} from '../../utils/waitWords';
import { GateList } from './GateList';

function AllowanceRow({ gate, now }: { gate: Gate; now: number }) {
  const words = useWords();
  const navigation = useNavigation();
  const caveat = allowanceCaveat(words, gate, useTraveller(), now);
  return (
    <ListRow
      title={words.t('borders.allow', {
        range: rangeText(words, allowanceAt(gate, now)),
      })}
      detail={caveat ?? words.t('borders.silentBorder')}
      onPress={() => navigation.navigate('BorderDetail', { gateId: gate.id })}
    />
  );
}

export function BorderSection({
  border,
  now,
}: {
  border: Border;
  now: number;
}) {
  const words = useWords();
  const traveller = useTraveller();
  const { estimates, patterns } = useWaits();
  const [firstGate] = border.gates;
  const silent = border.gates.every(
    gate =>
      !currentEstimate(estimates[gate.id], traveller, now) &&
      !usualWait(
        { ...traveller, gate, estimates: estimates[gate.id], patterns },
        now,
      ),
  );

  return (
    <Column>
      <Row>
        <CountryOval country={sidesOf(border, traveller.direction).to} />
        <Text variant="titleMedium" role="heading" fill>
          {directionText(words, border, traveller.direction)}
        </Text>
        {border.kmAway !== null && (
          <Text tone="neutral">{words.format.km(border.kmAway)}</Text>
        )}
      </Row>
      <GateList gates={border.gates} now={now}>
        {silent && firstGate && <AllowanceRow gate={firstGate} now={now} />}
      </GateList>
    </Column>
  );
}
