import { Icon } from '../../../../shared/components/Icon';
import { Column, Row } from '../../../../shared/components/Layout';
import { Text } from '../../../../shared/components/Text';
import { useWords } from '../../../../shared/hooks/useWords';
import type { DetourWords } from '../../hooks/useDetours';

const TONES = { pays: 'good', nearTie: 'neutral', doesNotPay: 'warn' } as const;

export function DetourLine({ detour, verdict, savedMin }: DetourWords) {
  const { t, format } = useWords();
  if (detour === null) {
    return null;
  }
  const tone = verdict ? TONES[verdict] : 'neutral';
  return (
    <Row>
      <Icon name="call-split" size={16} tone={tone} />
      <Column gap="none" fill>
        {verdict && (
          <Text variant="labelMedium" tone={tone}>
            {t(`routes.detour.${verdict}`, {
              duration: format.duration(savedMin),
            })}
          </Text>
        )}
        <Text variant="bodySmall" tone="neutral">
          {detour}
        </Text>
      </Column>
    </Row>
  );
}
