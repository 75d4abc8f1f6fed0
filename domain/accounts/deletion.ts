import { z } from 'zod';

export const requestDeletionCall = {
  name: 'requestDeletion',
  request: z.null(),
  reply: z.null(),
};
