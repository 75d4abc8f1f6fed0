import { borderOf, type BorderId, type Gate } from '../gates/gate';

export const GENERAL_CHANNEL = 'general';

export type ChannelId = typeof GENERAL_CHANNEL | BorderId;

export function isChannel(id: string, gates: Gate[]): boolean {
  return id === GENERAL_CHANNEL || gates.some(gate => borderOf(gate) === id);
}
