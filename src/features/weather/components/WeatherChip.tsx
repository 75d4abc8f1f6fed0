import { StyleSheet } from 'react-native';
import type { Country } from '@kervan/domain/countries';
import type {
  Condition,
  Passing,
  WeatherPoint,
  WeatherWarning,
} from '@kervan/domain/weather/weather';
import { Badge } from '../../../shared/components/Badge';
import { Icon } from '../../../shared/components/Icon';
import { Column, Row } from '../../../shared/components/Layout';
import { Text } from '../../../shared/components/Text';
import { corner, space, useAppTheme } from '../../../shared/constants/theme';
import { useWords } from '../../../shared/hooks/useWords';
import type { IconName } from '../../../shared/types/icon';
import {
  skyWords,
  temperatureWords,
  weatherWords,
} from '../utils/weatherWords';

export interface NamedPassing extends Passing {
  label: string;
  /** Whose clocks the time is shown on. Without one, the phone's. */
  country?: Country;
}

const CONDITION_ICONS: Record<Condition, IconName> = {
  clear: 'weather-sunny',
  clearNight: 'weather-night',
  partlyCloudy: 'cloud-outline',
  cloudy: 'cloud',
  fog: 'weather-fog',
  rain: 'weather-pouring',
  thunder: 'weather-lightning-rainy',
  sleet: 'weather-snowy-rainy',
  snow: 'weather-snowy-heavy',
};

const WARNING_ICONS: Record<WeatherWarning, IconName> = {
  heat: 'sun-thermometer-outline',
  ice: 'car-traction-control',
  snow: 'snowflake',
};

function Reading({ weather }: { weather: WeatherPoint }) {
  const words = useWords();
  const { warning } = weather;
  return (
    <>
      <Row gap="xs">
        {weather.basis === 'forecast' ? (
          <Icon name={CONDITION_ICONS[weather.condition]} tone="accent" />
        ) : (
          <Icon name="thermometer" />
        )}
        <Text variant="titleLarge">{temperatureWords(weather, words)}</Text>
      </Row>
      <Text variant="bodySmall" tone="neutral">
        {skyWords(weather, words)}
      </Text>
      {warning && (
        <Row>
          <Badge
            tone="warn"
            icon={WARNING_ICONS[warning]}
            label={words.t(`weather.warning.${warning}`)}
          />
        </Row>
      )}
    </>
  );
}

interface Props {
  point: NamedPassing;
  weather: WeatherPoint | null;
}

export function WeatherChip({ point: { label, at, country }, weather }: Props) {
  const words = useWords();
  const { colors } = useAppTheme();
  const when = words.format.dayAndTime(at, country);
  return (
    <Column
      gap="xs"
      accessible
      role="img"
      aria-label={`${label}, ${when}: ${weatherWords(weather, words)}`}
      style={[styles.chip, { backgroundColor: colors.surfaceVariant }]}
    >
      <Column gap="none">
        <Text variant="labelLarge">{label}</Text>
        <Text variant="bodySmall" tone="neutral">
          {when}
        </Text>
      </Column>
      {weather ? (
        <Reading weather={weather} />
      ) : (
        <Text tone="neutral">{words.t('weather.unknown')}</Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: 240,
    borderRadius: corner.md,
    paddingHorizontal: space.sm + space.xs,
    paddingVertical: space.sm,
  },
});
