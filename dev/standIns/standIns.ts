import { FakeBilling } from './FakeBilling';
import { FakeConnection } from './FakeConnection';
import { FakeDictation } from './FakeDictation';
import { FakeDisplay } from './FakeDisplay';
import { FakeImagePicker } from './FakeImagePicker';
import { FakeLocation } from './FakeLocation';
import { FakePush } from './FakePush';
import { FakeReminders } from './FakeReminders';
import { FakeVoice } from './FakeVoice';
import { MapStandIn } from './map/MapStandIn';
import { PagerStandIn } from './PagerStandIn';
import { StreamStandIn } from './StreamStandIn';

/** In place of all that only a phone has, for the browser preview and the tests. */
export function createStandIns() {
  return {
    connection: new FakeConnection(),
    location: new FakeLocation(),
    display: new FakeDisplay(),
    voice: new FakeVoice(),
    dictation: new FakeDictation(),
    push: new FakePush(),
    reminders: new FakeReminders(),
    billing: new FakeBilling(),
    imagePicker: new FakeImagePicker(),
    CameraStream: StreamStandIn,
    RouteMap: MapStandIn,
    Pager: PagerStandIn,
  };
}
export type StandIns = ReturnType<typeof createStandIns>;
