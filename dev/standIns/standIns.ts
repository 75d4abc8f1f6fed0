import { FakeBilling } from './FakeBilling';
import { FakeConnection } from './FakeConnection';
import { FakeDisplay } from './FakeDisplay';
import { FakeLocation } from './FakeLocation';
import { FakePush } from './FakePush';
import { FakeVoice } from './FakeVoice';
import { MapStandIn } from './map/MapStandIn';
import { StreamStandIn } from './StreamStandIn';

/** In place of all that only a phone has, for the browser preview and the tests. */
export function createStandIns() {
  return {
    connection: new FakeConnection(),
    location: new FakeLocation(),
    display: new FakeDisplay(),
    voice: new FakeVoice(),
    push: new FakePush(),
    billing: new FakeBilling(),
    CameraStream: StreamStandIn,
    RouteMap: MapStandIn,
  };
}
export type StandIns = ReturnType<typeof createStandIns>;
