import { z } from 'zod';
import { tipDraftSchema, type TipDraft } from '@kervan/domain/community/tip';
import { createPhoneStore } from './phoneStore';

export const EMPTY_TIP: TipDraft = {
  country: null,
  category: 'border',
  text: '',
};

/** What a driver has typed and not yet sent: a message for each channel, and one tip. */
export const useDrafts = createPhoneStore(
  'drafts',
  z.object({ messages: z.record(z.string(), z.string()), tip: tipDraftSchema }),
  { messages: {}, tip: EMPTY_TIP },
);

export function setMessageDraft(channelId: string, text: string): void {
  useDrafts.setState(({ messages }) => ({
    messages: { ...messages, [channelId]: text },
  }));
}

export function setTipDraft(tip: TipDraft): void {
  useDrafts.setState({ tip });
}
