import { min } from 'd3-array';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { Disclaimer } from '../../../shared/components/Disclaimer';
import { Column } from '../../../shared/components/Layout';
import { Notice } from '../../../shared/components/Notice';
import { Text } from '../../../shared/components/Text';
import { space } from '../../../shared/constants/theme';
import { useNow } from '../../../shared/hooks/useNow';
import { useOnline } from '../../../shared/hooks/useOnline';
import { useWords } from '../../../shared/hooks/useWords';
import { useWeather } from '../hooks/useWeather';
import { WeatherChip, type NamedPassing } from './WeatherChip';

function ForecastCredit({ issuedAt }: { issuedAt: number }) {
  const { t, format } = useWords();
  const now = useNow();
  return (
    <Text variant="bodySmall" tone="neutral" centred>
      {t('weather.credit', { age: format.age(issuedAt, now) })}
    </Text>
  );
}

function NoForecast({ onRetry }: { onRetry(): void }) {
  const { t } = useWords();
  return useOnline() ? (
    <Notice tone="warn" text={t('weather.failed')}>
      <Button kind="quiet" label={t('common.retry')} onPress={onRetry} />
    </Notice>
  ) : (
    <Notice tone="warn" icon="cloud-off-outline" text={t('weather.offline')} />
  );
}

/** The weather at each point, for when the driver gets there. */
export function WeatherChips({ points }: { points: NamedPassing[] }) {
  const { weather, forecastFailed, retry } = useWeather(points);
  const issuedAt = min(weather, point =>
    point?.basis === 'forecast' ? point.issuedAt : undefined,
  );
  if (points.length === 0) {
    return null;
  }
  return (
    <Column>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {points.map((point, index) => (
          <WeatherChip
            key={index}
            point={point}
            weather={weather[index] ?? null}
          />
        ))}
      </ScrollView>
      {forecastFailed && <NoForecast onRetry={retry} />}
      {issuedAt !== undefined && <ForecastCredit issuedAt={issuedAt} />}
      <Disclaimer />
    </Column>
  );
}

const styles = StyleSheet.create({ chips: { gap: space.sm } });
