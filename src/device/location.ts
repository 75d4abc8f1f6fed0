import Geolocation, {
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import {
  checkMultiple,
  type PermissionStatus,
  PERMISSIONS,
  requestMultiple,
  RESULTS,
} from 'react-native-permissions';
import type { Fix } from '@kervan/domain/geo';
import { SECOND } from '@kervan/domain/time/units';
import type { LocationService, PushMessage } from '../shared/types/services';
import { logFailure } from '../shared/utils/log';
import {
  askToNotify,
  startForegroundService,
  stopForegroundService,
} from './notifications';

Geolocation.setRNConfiguration({
  // On iOS the library's own request never answers a second time.
  skipPermissionRequests: true,
  enableBackgroundLocationUpdates: true,
  locationProvider: 'playServices',
});

const permissions =
  Platform.OS === 'ios'
    ? [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE]
    : [
        PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
        PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
      ];

function fixOf({ coords, timestamp }: GeolocationResponse): Fix {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    at: Math.round(timestamp),
    accuracyM: coords.accuracy,
    // iOS gives -1 for an unknown speed.
    speedKmh:
      coords.speed === null || coords.speed < 0 ? null : coords.speed * 3.6,
  };
}

// The library heeds only its first watcher's options, so all share one watch.
const listeners = new Set<(fix: Fix) => void>();
let watchId = 0;

function startWatching(): number {
  return Geolocation.watchPosition(
    position => [...listeners].forEach(listener => listener(fixOf(position))),
    logFailure('Locating'),
    {
      enableHighAccuracy: true,
      distanceFilter: 0,
      interval: SECOND,
      maximumAge: 0,
    },
  );
}

const anyGranted = (answers: Record<string, PermissionStatus>) =>
  Object.values(answers).includes(RESULTS.GRANTED);

// Android has one foreground service, which shows the newest of these notices.
let notices: PushMessage[] = [];
let serviceChange = Promise.resolve();

async function updateService(): Promise<void> {
  // "Only this time" can have lapsed since the last launch, and then the service would crash the app.
  const allowed = anyGranted(await checkMultiple(permissions));
  const newest = notices.at(-1);
  await (allowed && newest
    ? startForegroundService(newest)
    : stopForegroundService());
}

function setNotices(next: PushMessage[]): void {
  notices = next;
  if (Platform.OS === 'android') {
    // In turn, or a slow start could overtake the stop that follows it.
    serviceChange = serviceChange
      .then(updateService)
      .catch(logFailure('Changing the foreground service'));
  }
}

export const location: LocationService = {
  async requestPermission() {
    const granted = anyGranted(await requestMultiple(permissions));
    // A watch that began without permission stays silent.
    if (granted && listeners.size > 0) {
      Geolocation.clearWatch(watchId);
      watchId = startWatching();
    }
    return granted;
  },

  watch(onFix) {
    if (listeners.size === 0) {
      watchId = startWatching();
    }
    listeners.add(onFix);
    return () => {
      if (listeners.delete(onFix) && listeners.size === 0) {
        Geolocation.clearWatch(watchId);
      }
    };
  },

  keepRunning(notice) {
    setNotices([...notices, notice]);
    serviceChange.then(askToNotify).catch(logFailure('Asking to notify'));
    return () => setNotices(notices.filter(other => other !== notice));
  },
};
