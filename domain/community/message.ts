// A chat message: as sent and as published.
import { z } from 'zod';
import { postStatusSchema, postTextSchema } from './post';

const MAX_IMAGE_BYTES = 300_000;
/** In pixels. */
export const MAX_IMAGE_SIDE = 1024;

/** Images travel as base64, which takes four characters for three bytes. */
export function isSmallEnough(image: string): boolean {
  return image.length <= (MAX_IMAGE_BYTES / 3) * 4;
}

export const messagePayloadSchema = z
  .object({
    channelId: z.string(),
    text: postTextSchema,
    image: z.string().min(1).refine(isSmallEnough).nullable(),
  })
  .refine(({ text, image }) => text !== '' || image !== null);
export type MessagePayload = z.infer<typeof messagePayloadSchema>;

export const messageSchema = z.object({
  id: z.string(),
  channelId: z.string(),
  userId: z.string(),
  authorName: z.string(),
  text: z.string(),
  /** The image has a document of its own, with the message's id. */
  hasImage: z.boolean(),
  status: postStatusSchema,
  /** By the server's clock, so that everyone sees the same order. */
  createdAt: z.number(),
});
export type Message = z.infer<typeof messageSchema>;

export const imageSchema = z.object({ userId: z.string(), jpeg: z.string() });
