// Fetches what a camera shows now: its still, or its stream's newest segment.
// Publishers' servers are not ours, so nothing they say can send us elsewhere.
import { createHash } from 'node:crypto';
import type { CameraListing, Frame } from '@kervan/domain/cameras/camera';
import { SECOND } from '@kervan/domain/time/units';

const TIMEOUT = 10 * SECOND;
/** Enough to tell two frames apart, and more than any live playlist. */
const MOST_BYTES = 512 * 1024;

export type Fetch = (url: string, options: RequestInit) => Promise<Response>;

async function download(fetch: Fetch, url: string) {
  const { ok, status, headers, body } = await fetch(url, {
    redirect: 'error',
    signal: AbortSignal.timeout(TIMEOUT),
  });
  let bytes = Buffer.alloc(0);
  for await (const chunk of body ?? []) {
    bytes = Buffer.concat([bytes, chunk]).subarray(0, MOST_BYTES);
    if (bytes.length === MOST_BYTES) {
      break;
    }
  }
  if (!ok || bytes.length === 0) {
    throw new Error(`${url} answered ${status} with ${bytes.length} bytes.`);
  }
  return { headers, bytes };
}
type Download = Awaited<ReturnType<typeof download>>;

async function still(fetch: Fetch, url: string): Promise<Download> {
  const answer = await download(fetch, url);
  if (!answer.headers.get('content-type')?.startsWith('image/')) {
    throw new Error(`${url} is not a picture.`);
  }
  return answer;
}

async function lastEntry(fetch: Fetch, playlistUrl: string) {
  const text = (await download(fetch, playlistUrl)).bytes.toString();
  const entry = text.match(/^[^#\s].*/gm)?.at(-1);
  if (!text.startsWith('#EXTM3U') || !entry) {
    throw new Error(`${playlistUrl} is not a playlist with an entry.`);
  }
  const url = new URL(entry, playlistUrl);
  if (url.origin !== new URL(playlistUrl).origin) {
    throw new Error(`${playlistUrl} points to another server.`);
  }
  return { url: url.href, isPlaylist: text.includes('#EXT-X-STREAM-INF') };
}

async function newestSegment(fetch: Fetch, url: string): Promise<Download> {
  const entry = await lastEntry(fetch, url);
  const segment = entry.isPlaylist ? await lastEntry(fetch, entry.url) : entry;
  return download(fetch, segment.url);
}

function frameOf({ headers, bytes }: Download): Frame {
  const modifiedAt = Date.parse(headers.get('last-modified') ?? '');
  return {
    fingerprint: createHash('sha256').update(bytes).digest('base64url'),
    modifiedAt: Number.isNaN(modifiedAt) ? null : modifiedAt,
  };
}

/** Throws, with the cause, if the camera gives no frame. */
export async function fetchFrame(
  fetch: Fetch,
  { id, streamUrl, stillUrl }: CameraListing,
): Promise<Frame> {
  if (streamUrl) {
    return frameOf(await newestSegment(fetch, streamUrl));
  }
  if (stillUrl) {
    return frameOf(await still(fetch, stillUrl));
  }
  throw new Error(`The camera ${id} has no address.`);
}
