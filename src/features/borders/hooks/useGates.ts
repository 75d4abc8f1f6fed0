import type { Gate } from '@kervan/domain/gates/gate';
import { useFeed } from '../../../shared/hooks/useFeed';
import { camerasFeed, gatesFeed } from '../api/gates';

export function useGates() {
  return useFeed(gatesFeed);
}

export function useGate(gateId: string | undefined): Gate | undefined {
  return useGates().data?.find(({ id }) => id === gateId);
}

export function useCameras(gateId: string) {
  return useFeed(camerasFeed(gateId));
}
