import { useRef } from 'react';
import type { ActionSheetRef } from 'react-native-actions-sheet';
import { townsAhead, type Remainder } from '@kervan/domain/navigation/ahead';
import type { Route } from '@kervan/domain/routes/route';
import { IconButton } from '../../../shared/components/IconButton';
import { Sheet } from '../../../shared/components/Sheet';
import { useWords } from '../../../shared/hooks/useWords';
import { WeatherChips } from '../../weather/components/WeatherChips';

const MOST_CHIPS = 8;

interface Props {
  route: Route;
  remainder: Remainder;
}

function WeatherAhead({ route, remainder }: Props) {
  return (
    <WeatherChips points={townsAhead(route, remainder).slice(0, MOST_CHIPS)} />
  );
}

export function WeatherButton(props: Props) {
  const { t } = useWords();
  const sheet = useRef<ActionSheetRef>(null);
  return (
    <>
      <IconButton
        filled
        icon="weather-partly-cloudy"
        label={t('weather.title')}
        onPress={() => sheet.current?.show()}
      />
      <Sheet ref={sheet} title={t('weather.title')} footer={null}>
        <WeatherAhead {...props} />
      </Sheet>
    </>
  );
}
