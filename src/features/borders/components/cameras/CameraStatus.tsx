import type { Camera } from '@kervan/domain/cameras/camera';
import { Badge } from '../../../../shared/components/Badge';
import { Row } from '../../../../shared/components/Layout';
import { Text } from '../../../../shared/components/Text';
import { useWords } from '../../../../shared/hooks/useWords';

const TONES = { live: 'good', stale: 'warn', offline: 'bad' } as const;

export function CameraStatus({
  status,
  lastFrameAt,
}: Pick<Camera, 'status' | 'lastFrameAt'>) {
  const { t, format } = useWords();
  return (
    <Row wrap gap="xs">
      <Badge tone={TONES[status]} label={t(`borders.camera.${status}`)} />
      {status !== 'live' && lastFrameAt !== null && (
        <Text variant="bodySmall" tone="neutral">
          {t('borders.camera.lastFrame', {
            time: format.dayAndTime(lastFrameAt),
          })}
        </Text>
      )}
    </Row>
  );
}
