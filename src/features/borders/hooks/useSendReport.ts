import { useMutation } from '@tanstack/react-query';
import pTimeout from 'p-timeout';
import { useRef } from 'react';
import type { Fix } from '@kervan/domain/geo';
import { Refused } from '@kervan/domain/refusal';
import { SECOND } from '@kervan/domain/time/units';
import {
  REPORT_COOLDOWN,
  reportPayloadSchema,
  type ReportPayload,
} from '@kervan/domain/waits/report';
import { useLocate } from '../../../shared/hooks/useLocate';
import { post } from '../../../shared/hooks/useOutbox';
import { discard } from '../../../store/outbox';
import { useOwnReports } from './useReports';

/** How long a filled-in report waits for a position before it goes as remote. */
const POSITION_PATIENCE = { milliseconds: 3 * SECOND, fallback: () => null };

export function useSendReport(gateId: string) {
  const earlier = useOwnReports(gateId);
  const locating = useLocate();
  const position = useRef<Promise<Fix | null>>(Promise.resolve(null));

  const sending = useMutation({
    mutationFn: async (content: Omit<ReportPayload, 'gateId' | 'position'>) => {
      // The server has the last word. This spares the driver a refusal that is certain.
      const lastSent = earlier
        .filter(({ delivery }) => delivery.state === 'sent')
        .at(-1);
      if (lastSent && Date.now() < lastSent.madeAt + REPORT_COOLDOWN) {
        throw new Refused('cooldown', lastSent.madeAt + REPORT_COOLDOWN);
      }
      const found = await pTimeout(position.current, POSITION_PATIENCE);
      await post(
        'report',
        reportPayloadSchema.parse({ ...content, gateId, position: found }),
      );

      // Sent together, an older report would put the newer one into its cooldown.
      const outdated = earlier.filter(
        ({ delivery }) => delivery.state !== 'sent',
      );
      await Promise.all(outdated.map(({ id }) => discard(id)));
    },
  });

  function begin() {
    sending.reset();
    // The sheet shows the failure, from `locating`.
    position.current = locating.mutateAsync().catch(() => null);
  }

  return { begin, locating, sending };
}
