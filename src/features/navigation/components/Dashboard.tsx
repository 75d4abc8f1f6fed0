import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { speedLimitAt } from '@kervan/domain/navigation/speedLimit';
import { SECOND } from '@kervan/domain/time/units';
import { IconButton } from '../../../shared/components/IconButton';
import { Column, Row } from '../../../shared/components/Layout';
import { space } from '../../../shared/constants/theme';
import { useNow } from '../../../shared/hooks/useNow';
import { useWords } from '../../../shared/hooks/useWords';
import { useServices } from '../../../shared/services/ServicesContext';
import type { RouteMapProps } from '../../../shared/types/map';
import type { Drive } from '../../../store/drive';
import { useRemainder } from '../hooks/useRemainder';
import { Banner } from './Banner';
import { DriveMap } from './DriveMap';
import { DriveNotice } from './DriveNotice';
import { MuteButton } from './MuteButton';
import { SpeedPanel } from './SpeedPanel';
import { TripPanel } from './TripPanel';
import { WeatherButton } from './WeatherButton';

const POSITION_LOST_AFTER = 30 * SECOND;

function useHeight() {
  const [height, setHeight] = useState(0);
  const onLayout = ({ nativeEvent }: LayoutChangeEvent) =>
    setHeight(nativeEvent.layout.height);
  return { height, onLayout };
}

/** The map, with the panels that float over it. */
export function Dashboard({ drive }: { drive: Drive }) {
  const { course, session } = drive;
  const { route } = course;
  const { status, atKm, movement } = session.progress;
  const { t } = useWords();
  const { display } = useServices();
  const [camera, setCamera] = useState<RouteMapProps['camera']>('driver');
  const top = useHeight();
  const bottom = useHeight();
  const now = useNow(5 * SECOND);
  const remainder = useRemainder(drive, now);
  useFocusEffect(useCallback(() => display.keepAwake(), [display]));

  const located =
    movement !== null && now - movement.last.at < POSITION_LOST_AFTER;
  const following = camera === 'driver';
  return (
    <Column gap="none" fill>
      <DriveMap
        course={course}
        progress={session.progress}
        camera={camera}
        padding={{ top: top.height, bottom: bottom.height }}
        onPan={() => setCamera('free')}
      />
      <SafeAreaView
        edges={['top', 'left', 'right']}
        style={styles.top}
        onLayout={top.onLayout}
      >
        <ScrollView
          contentContainerStyle={styles.notices}
          alwaysBounceVertical={false}
        >
          <Banner route={route} progress={session.progress} />
          <DriveNotice drive={drive} located={located} />
        </ScrollView>
      </SafeAreaView>
      <Row style={styles.controls}>
        <SpeedPanel
          speedKmh={located ? movement.speedKmh : null}
          limit={
            located && status === 'onRoute' ? speedLimitAt(course, atKm) : null
          }
        />
        <Column>
          <WeatherButton route={route} remainder={remainder} />
          <MuteButton muted={session.muted} />
          <IconButton
            filled
            icon={following ? 'map-outline' : 'crosshairs-gps'}
            tone={following ? 'neutral' : 'accent'}
            label={
              following ? t('navigation.overview') : t('navigation.follow')
            }
            onPress={() => setCamera(following ? 'route' : 'driver')}
          />
        </Column>
      </Row>
      <View onLayout={bottom.onLayout}>
        <TripPanel drive={drive} remainder={remainder} now={now} />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  top: { flexShrink: 1 },
  notices: { padding: space.sm, paddingBottom: 0, gap: space.sm },
  controls: {
    flexGrow: 1,
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    padding: space.sm,
    pointerEvents: 'box-none',
  },
});
