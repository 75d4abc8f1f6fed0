// Cameras on loopback, so that development never contacts a real one: a still
// that changes, a frozen one, a dead one and a stream. The stream's segments are
// pictures, not video: the server's check accepts them, but a player cannot.
import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import { HOUR, SECOND } from '@kervan/domain/time/units';
import type { CameraListing } from '@kervan/domain/cameras/camera';
import { bundledCameras } from '../../backend/cameras/catalogue';
import { LOOPBACK } from '../stack/stacks';
import { drawQueue } from './drawQueue';

const FRAME_SECONDS = 5;
/** A prime, so that checks a round time apart do not meet the same picture. */
const PICTURES = 11;

const drawn: Buffer[] = [];

function picture(frame: number, madeAt: number) {
  const seed = frame % PICTURES;
  const body = (drawn[seed] ??= drawQueue(seed));
  const headers = {
    'content-type': 'image/png',
    'last-modified': new Date(madeAt).toUTCString(),
  };
  return { headers, body };
}

function playlist(...lines: string[]) {
  const headers = { 'content-type': 'application/vnd.apple.mpegurl' };
  return { headers, body: ['#EXTM3U', ...lines, ''].join('\n') };
}

function answerTo(path: string, now: number, frozenAt: number) {
  const frame = Math.floor(now / (FRAME_SECONDS * SECOND));
  switch (path) {
    case '/live.png':
      return picture(frame, now);
    case '/frozen.png':
      return picture(1, frozenAt);
    case '/stream.m3u8':
      return playlist('#EXT-X-STREAM-INF:BANDWIDTH=64000', 'segments.m3u8');
    case '/segments.m3u8':
      return playlist(
        `#EXT-X-TARGETDURATION:${FRAME_SECONDS}`,
        `#EXT-X-MEDIA-SEQUENCE:${frame}`,
        `#EXTINF:${FRAME_SECONDS},`,
        `live.png?frame=${frame}`,
      );
    default:
      return null;
  }
}

export async function startStandInCameras(
  port: number,
  clock: () => number = Date.now,
): Promise<Server> {
  const frozenAt = clock() - 2 * HOUR;
  const server = createServer(({ url = '/' }, response) => {
    const answer = answerTo(url.replace(/\?.*/, ''), clock(), frozenAt);
    response.writeHead(answer ? 200 : 503, {
      ...answer?.headers,
      'access-control-allow-origin': '*',
      'cache-control': 'no-store',
    });
    response.end(answer?.body);
  });
  await once(server.listen(port, LOOPBACK), 'listening');
  return server;
}

const FAULTY: Record<string, string> = {
  'Kapıkule 2': 'frozen.png',
  'Kapıkule 3': 'dead.png',
};

/** The catalogue, with every address replaced by one at the stand-in. */
export function standInListings(address: string): CameraListing[] {
  return bundledCameras.map(camera => ({
    ...camera,
    publisher: 'Stand-in camera',
    pageUrl: `${address}/live.png`,
    streamUrl: camera.streamUrl && `${address}/stream.m3u8`,
    stillUrl:
      camera.stillUrl && `${address}/${FAULTY[camera.label] ?? 'live.png'}`,
    refreshSeconds: camera.refreshSeconds && FRAME_SECONDS,
  }));
}
