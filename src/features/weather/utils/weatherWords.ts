import type { WeatherPoint } from '@kervan/domain/weather/weather';
import type { Words } from '../../../shared/hooks/useWords';

export function temperatureWords(
  { tempC }: WeatherPoint,
  { format }: Words,
): string {
  return `${format.number(tempC)}\u00a0°C`;
}

/** "Rain", or "typical for July". */
export function skyWords(weather: WeatherPoint, { t, format }: Words): string {
  if (weather.basis === 'forecast') {
    return t(`weather.condition.${weather.condition}`);
  }
  const month = format.month(Date.UTC(2000, weather.month - 1, 15));
  return t('weather.typical', { month });
}

/** "33 °C, typical for July, Heat". */
export function weatherWords(
  weather: WeatherPoint | null,
  words: Words,
): string {
  if (!weather) {
    return words.t('weather.unknown');
  }
  const said = `${temperatureWords(weather, words)}, ${skyWords(weather, words)}`;
  return weather.warning
    ? `${said}, ${words.t(`weather.warning.${weather.warning}`)}`
    : said;
}
