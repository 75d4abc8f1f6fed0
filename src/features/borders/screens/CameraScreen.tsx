import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Camera } from '@kervan/domain/cameras/camera';
import { SECOND } from '@kervan/domain/time/units';
import { Button } from '../../../shared/components/Button';
import { RowsCard } from '../../../shared/components/Card';
import { FeedStatus } from '../../../shared/components/FeedStatus';
import { Icon } from '../../../shared/components/Icon';
import { LinkRow } from '../../../shared/components/LinkRow';
import { Screen } from '../../../shared/components/Screen';
import { Text } from '../../../shared/components/Text';
import { useNow } from '../../../shared/hooks/useNow';
import { useWords } from '../../../shared/hooks/useWords';
import { useServices } from '../../../shared/services/ServicesContext';
import type { ScreenProps } from '../../../shared/types/navigation';
import type { CameraStreamProps } from '../../../shared/types/services';
import { CameraFrame, Still } from '../components/cameras/CameraFrame';
import { CameraStatus } from '../components/cameras/CameraStatus';
import { useCameras } from '../hooks/useGates';

const USUAL_REFRESH_SECONDS = 60;

/** Data costs money abroad, so a stream waits for a tap. */
function Stream(props: CameraStreamProps) {
  const { t } = useWords();
  const { CameraStream } = useServices();
  const [playing, setPlaying] = useState(false);
  if (!playing) {
    return (
      <Button
        icon="play"
        label={t('borders.camera.play')}
        onPress={() => setPlaying(true)}
      />
    );
  }
  return (
    <View style={StyleSheet.absoluteFill}>
      <CameraStream {...props} />
    </View>
  );
}

function Picture({ camera, onError }: { camera: Camera; onError(): void }) {
  const { t } = useWords();
  const { label, streamUrl, stillUrl, refreshSeconds } = camera;
  const version = useNow((refreshSeconds ?? USUAL_REFRESH_SECONDS) * SECOND);
  if (streamUrl !== null) {
    return <Stream url={streamUrl} onError={onError} />;
  }
  return (
    <>
      <Icon name="cctv" size={48} />
      {stillUrl !== null && (
        <Still
          url={stillUrl}
          version={version}
          alt={t('borders.camera.name', { title: label })}
          resizeMode="contain"
          onError={onError}
        />
      )}
    </>
  );
}

function Viewer({ camera }: { camera: Camera }) {
  const { t } = useWords();
  const [failed, setFailed] = useState(camera.status === 'offline');
  return (
    <>
      <CameraFrame>
        {failed ? (
          <>
            <Icon name="cctv-off" size={48} />
            <Button
              kind="quiet"
              label={t('common.retry')}
              onPress={() => setFailed(false)}
            />
          </>
        ) : (
          <Picture camera={camera} onError={() => setFailed(true)} />
        )}
      </CameraFrame>
      <CameraStatus
        status={failed ? 'offline' : camera.status}
        lastFrameAt={camera.lastFrameAt}
      />
      {camera.streamUrl !== null && (
        <Text tone="neutral">{t('borders.camera.usesData')}</Text>
      )}
      <RowsCard>
        <LinkRow
          title={camera.publisher}
          detail={t('borders.camera.publisher')}
          url={camera.pageUrl}
        />
      </RowsCard>
    </>
  );
}

export function CameraScreen({ route: { params } }: ScreenProps<'Camera'>) {
  const { t } = useWords();
  const cameras = useCameras(params.gateId);
  const camera = cameras.data?.find(({ id }) => id === params.cameraId);
  return (
    <Screen
      title={camera?.label ?? t('borders.camera.list')}
      subtitle={
        camera?.direction ? t(`borders.${camera.direction}`) : undefined
      }
    >
      <FeedStatus feed={cameras} />
      {camera && <Viewer camera={camera} />}
    </Screen>
  );
}
