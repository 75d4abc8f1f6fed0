import type { Tour } from '../Visit';
import { account } from './account';
import { borders, queue } from './borders';

export const TOURS: Record<string, Tour> = {
  account,
  borders,
  queue,
};
