import type { Missing } from '@kervan/domain/assistant/answer';
import { Button } from '../../../../shared/components/Button';
import { Card } from '../../../../shared/components/Card';
import { Text } from '../../../../shared/components/Text';
import { useWords } from '../../../../shared/hooks/useWords';
import type { Exchange } from '../../../../store/assistant';
import { Unroutable } from '../../../routes/api/routing';
import { RoutingNotice } from '../../../routes/components/RoutingNotice';
import { Examples } from '../Examples';
import { FuelPricesAnswer, RoadChargesAnswer } from './PriceAnswers';
import { StopsAnswer } from './StopsAnswer';
import { RouteAnswer, TripCostAnswer } from './TripAnswers';
import { WaitsAnswer } from './WaitsAnswer';
import { WeatherAnswer } from './WeatherAnswer';

interface Replying {
  /** Only the newest answer offers replies. */
  onAsk?(text: string): void;
}

function Help({ onAsk }: Replying) {
  const { t } = useWords();
  return (
    <>
      <Card>
        <Text variant="titleMedium">{t('assistant.notUnderstood')}</Text>
        <Text tone="neutral">{t('assistant.abilities')}</Text>
      </Card>
      {onAsk && <Examples onAsk={onAsk} />}
    </>
  );
}

function AskBack({ missing, onAsk }: Replying & { missing: Missing }) {
  const { t } = useWords();
  const canBeHere = ['place', 'gate', 'country', 'origin'].includes(missing);
  const here = t(
    missing === 'origin' ? 'assistant.fromHere' : 'assistant.nearMe',
  );
  return (
    <Card>
      <Text variant="bodyLarge">{t(`assistant.askBack.${missing}`)}</Text>
      {onAsk && canBeHere && (
        <Button
          kind="secondary"
          icon="crosshairs-gps"
          label={here}
          onPress={() => onAsk(here)}
        />
      )}
    </Card>
  );
}

export function AnswerView({
  exchange: { answer, answeredAt },
  onAsk,
}: Replying & { exchange: Exchange }) {
  switch (answer.kind) {
    case 'help':
      return <Help onAsk={onAsk} />;
    case 'askBack':
      return <AskBack missing={answer.missing} onAsk={onAsk} />;
    case 'noRoute':
      return <RoutingNotice error={new Unroutable(answer.failure)} />;
    case 'waits':
      return <WaitsAnswer answer={answer} />;
    case 'route':
      return <RouteAnswer answer={answer} />;
    case 'tripCost':
      return <TripCostAnswer answer={answer} />;
    case 'stops':
      return <StopsAnswer answer={answer} />;
    case 'weather':
      return <WeatherAnswer answer={answer} />;
    case 'fuelPrices':
      return <FuelPricesAnswer answer={answer} />;
    case 'roadCharges':
      return <RoadChargesAnswer answer={answer} at={answeredAt} />;
  }
}
