import { useMutation } from '@tanstack/react-query';
import type { ChannelId } from '@kervan/domain/community/channel';
import {
  isSmallEnough,
  messagePayloadSchema,
  type MessagePayload,
} from '@kervan/domain/community/message';
import { MAX_POST_LENGTH } from '@kervan/domain/community/post';
import { Refused } from '@kervan/domain/refusal';
import { post } from '../../../shared/hooks/useOutbox';
import { useServices } from '../../../shared/services/ServicesContext';
import { setMessageDraft, useDrafts } from '../../../store/drafts';

function usePickedImage() {
  const { imagePicker } = useServices();
  return useMutation({
    mutationFn: async () => {
      const image = await imagePicker.pick();
      if (image !== null && !isSmallEnough(image)) {
        throw new Refused('imageTooLarge');
      }
      return image;
    },
  });
}

/** The message that the driver is writing in a channel. */
export function useComposer(channelId: ChannelId) {
  const text = useDrafts(({ messages }) => messages[channelId] ?? '');
  const picking = usePickedImage();
  const image = picking.data ?? null;
  const ready = messagePayloadSchema.safeParse({ channelId, text, image }).data;

  const sending = useMutation({
    mutationFn: (message: MessagePayload) => post('message', message),
    onSuccess() {
      setMessageDraft(channelId, '');
      picking.reset();
    },
  });

  return {
    text,
    setText: (typed: string) => setMessageDraft(channelId, typed),
    charactersOver: text.trim().length - MAX_POST_LENGTH,
    image,
    pickImage: image || picking.isPending ? null : picking.mutate,
    removeImage: picking.reset,
    send: ready && !sending.isPending ? () => sending.mutate(ready) : null,
    error: sending.error ?? picking.error,
  };
}
