import { min } from 'd3-array';
import type { AnswerOf } from '@kervan/domain/assistant/answer';
import { Card } from '../../../../shared/components/Card';
import { Row } from '../../../../shared/components/Layout';
import { Text } from '../../../../shared/components/Text';
import { useNow } from '../../../../shared/hooks/useNow';
import { useWords } from '../../../../shared/hooks/useWords';
import { WeatherChip } from '../../../weather/components/WeatherChip';

export function WeatherAnswer({ answer }: { answer: AnswerOf<'weather'> }) {
  const { t, format } = useWords();
  const now = useNow();
  const issuedAt = min(answer.places, ({ weather }) =>
    weather.basis === 'forecast' ? weather.issuedAt : undefined,
  );
  return (
    <Card>
      <Row wrap>
        {answer.places.map(({ weather, ...town }, index) => (
          <WeatherChip
            key={index}
            point={{ ...weather, ...town }}
            weather={weather}
          />
        ))}
      </Row>
      <Text variant="bodySmall" tone="neutral">
        {issuedAt === undefined
          ? t('assistant.noForecast')
          : t('weather.credit', { age: format.age(issuedAt, now) })}
      </Text>
    </Card>
  );
}
