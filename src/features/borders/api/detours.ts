import { listDetoursCall } from '@kervan/domain/routes/calls';
import type { Detour } from '@kervan/domain/routes/detour';
import { DAY } from '@kervan/domain/time/units';
import type { Backend } from '../../../shared/services/backend';
import { callFunction } from '../../../shared/services/callFunction';
import type { Feed } from '../../../shared/services/feed';

/** Detours change only when the roads are rebuilt, so one call serves for a week. */
export function detoursFeed(backend: Backend): Feed<Detour[]> {
  return {
    key: 'detours',
    schema: listDetoursCall.reply,
    stored: true,
    freshFor: 7 * DAY,
    listen(_db, { onValue, onError }) {
      let listening = true;
      callFunction(backend, listDetoursCall, null).then(
        detours => listening && onValue(detours),
        onError,
      );
      return () => {
        listening = false;
      };
    },
  };
}
