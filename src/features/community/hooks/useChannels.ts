import {
  GENERAL_CHANNEL,
  type ChannelId,
} from '@kervan/domain/community/channel';
import type { Country } from '@kervan/domain/countries';
import { listBorders, unfoldedGates } from '@kervan/domain/gates/borders';
import { useWords } from '../../../shared/hooks/useWords';
import { useSettings } from '../../../store/settings';
import { useGates } from '../../borders/hooks/useGates';
import { useTraveller } from '../../borders/hooks/useTraveller';

export interface Channel {
  id: ChannelId;
  title: string;
  about: string;
  /** The two sides of its border. The general channel has none. */
  countries: Country[];
}

/** The general channel, and then the borders in the order of their own tab. */
export function useChannels(): Channel[] {
  const { t, format } = useWords();
  const gates = useGates().data ?? [];
  const { lane } = useTraveller();
  const favourites = useSettings(({ favouriteGates }) => favouriteGates);

  const general: Channel = {
    id: GENERAL_CHANNEL,
    title: t('community.general'),
    about: t('community.generalAbout'),
    countries: [],
  };
  const borders = listBorders(gates, { lane, favourites, position: null }).map(
    border => {
      const countries = [border.countryA, border.countryB];
      return {
        id: border.id,
        title: countries.map(format.country).join(' – '),
        about: unfoldedGates(border.gates, [])
          .map(({ name }) => name)
          .join(', '),
        countries,
      };
    },
  );
  return [general, ...borders];
}
