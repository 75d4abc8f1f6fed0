import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useServices } from '../../../shared/services/ServicesContext';
import { searchPlaces } from '../api/routing';

const TYPING_PAUSE = 200;
const FEWEST_LETTERS = 2;

/** Searches once the driver pauses. The last results stay until the next ones are in. */
export function usePlaceSearch(typed: string) {
  const { backend } = useServices();
  const wanted = typed.trim();
  const [query, setQuery] = useState(wanted);
  useEffect(() => {
    const pause = setTimeout(() => setQuery(wanted), TYPING_PAUSE);
    return () => clearTimeout(pause);
  }, [wanted]);

  const longEnough = query.length >= FEWEST_LETTERS;
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['places', query],
    queryFn: longEnough ? () => searchPlaces(backend, query) : skipToken,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
  return {
    places: longEnough ? data : undefined,
    searching: isFetching,
    error,
    retry: () => refetch(),
  };
}
