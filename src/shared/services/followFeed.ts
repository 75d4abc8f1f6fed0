import type { Firestore } from 'firebase/firestore';
import { logFailure } from '../utils/log';
import type { Feed } from './feed';
import { readCached, writeCached, type Reading } from './feedCache';

export interface FeedState<Value> {
  reading: Reading<Value> | null;
  link: 'connecting' | 'live' | 'unreachable';
}

interface Follower<Value> {
  /** What the app already holds, if it followed this feed before. */
  known: Reading<Value> | null;
  signal: AbortSignal;
  onState(state: FeedState<Value>): void;
}

/**
 * Gives the stored value first, then each one from the server, until the signal
 * aborts. It never resolves, and rejects if the server refuses the listener.
 */
export async function followFeed<Value>(
  db: Firestore,
  feed: Feed<Value>,
  { known, signal, onState }: Follower<Value>,
): Promise<never> {
  let reading = known ?? (feed.stored ? await readCached(feed) : null);

  function onValue(value: Value): void {
    reading = { value, confirmedAt: Date.now() };
    onState({ reading, link: 'live' });
    if (feed.stored) {
      writeCached(feed.key, reading).catch(logFailure(`Storing ${feed.key}`));
    }
  }

  const onUnreachable = () => onState({ reading, link: 'unreachable' });

  return new Promise((_resolve, onError) => {
    if (signal.aborted) {
      return;
    }
    const staleIn =
      reading && feed.freshFor
        ? reading.confirmedAt + feed.freshFor - Date.now()
        : 0;
    onState({ reading, link: staleIn > 0 ? 'live' : 'connecting' });
    const start = setTimeout(
      () => {
        signal.addEventListener(
          'abort',
          feed.listen(db, { onValue, onUnreachable, onError }),
        );
      },
      Math.max(0, staleIn),
    );
    signal.addEventListener('abort', () => clearTimeout(start));
  });
}
