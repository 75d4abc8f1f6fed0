import { useNavigation } from '@react-navigation/native';
import { sort } from 'd3-array';
import { ScrollView, StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import type { Camera } from '@kervan/domain/cameras/camera';
import type { Direction } from '@kervan/domain/gates/gate';
import { FailureNotice } from '../../../../shared/components/FailureNotice';
import { Icon } from '../../../../shared/components/Icon';
import { Column } from '../../../../shared/components/Layout';
import { Section } from '../../../../shared/components/Section';
import { Text } from '../../../../shared/components/Text';
import { space } from '../../../../shared/constants/theme';
import { useWords } from '../../../../shared/hooks/useWords';
import { useCameras } from '../../hooks/useGates';
import { CameraFrame, Still } from './CameraFrame';
import { CameraStatus } from './CameraStatus';

function Thumbnail({ camera }: { camera: Camera }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const {
    id,
    gateId,
    label,
    direction,
    publisher,
    status,
    stillUrl,
    lastFrameAt,
  } = camera;
  const title = direction ? `${label} · ${t(`borders.${direction}`)}` : label;
  return (
    <TouchableRipple
      role="button"
      aria-label={`${t('borders.camera.name', { title })}, ${t(`borders.camera.${status}`)}`}
      style={styles.thumbnail}
      onPress={() => navigation.navigate('Camera', { gateId, cameraId: id })}
    >
      <Column gap="xs">
        <CameraFrame>
          <Icon
            name={status === 'offline' ? 'cctv-off' : 'play-circle-outline'}
            size={36}
          />
          {stillUrl !== null && status !== 'offline' && (
            <Still url={stillUrl} version={lastFrameAt} />
          )}
        </CameraFrame>
        <Text variant="labelMedium">{title}</Text>
        <CameraStatus status={status} lastFrameAt={lastFrameAt} />
        <Text variant="bodySmall" tone="neutral">
          {publisher}
        </Text>
      </Column>
    </TouchableRipple>
  );
}

/** A gate's cameras, those that show the driver's own queue first. */
export function CameraStrip({
  gateId,
  direction,
}: {
  gateId: string;
  direction: Direction;
}) {
  const { t } = useWords();
  const { data: cameras = [], error, refresh } = useCameras(gateId);
  if (cameras.length === 0 && !error) {
    return null;
  }
  const ordered = sort(
    cameras,
    camera => camera.direction !== direction,
    camera => camera.status !== 'live',
    camera => camera.label,
  );
  return (
    <Section title={t('borders.camera.list')}>
      <FailureNotice error={error} onRetry={refresh} />
      <ScrollView
        horizontal
        style={styles.strip}
        contentContainerStyle={styles.thumbnails}
      >
        {ordered.map(camera => (
          <Thumbnail key={camera.id} camera={camera} />
        ))}
      </ScrollView>
    </Section>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -space.md },
  thumbnails: { paddingHorizontal: space.md, gap: space.sm },
  thumbnail: { width: 200 },
});
