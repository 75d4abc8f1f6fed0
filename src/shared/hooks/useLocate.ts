import { useMutation } from '@tanstack/react-query';
import { locate } from '../services/locate';
import { useServices } from '../services/ServicesContext';

/** Finds the phone's position when told to. Show its error with `FailureNotice`. */
export function useLocate() {
  const { location } = useServices();
  return useMutation({ mutationFn: () => locate(location) });
}
