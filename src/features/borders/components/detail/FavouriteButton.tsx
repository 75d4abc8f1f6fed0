import { IconButton } from '../../../../shared/components/IconButton';
import { useWords } from '../../../../shared/hooks/useWords';
import { useSettings } from '../../../../store/settings';

export function FavouriteButton({ gateId }: { gateId: string }) {
  const { t } = useWords();
  const favourites = useSettings(({ favouriteGates }) => favouriteGates);
  const set = (favouriteGates: string[]) =>
    useSettings.setState({ favouriteGates });

  return favourites.includes(gateId) ? (
    <IconButton
      icon="star"
      tone="warn"
      label={t('borders.removeFavourite')}
      onPress={() => set(favourites.filter(id => id !== gateId))}
    />
  ) : (
    <IconButton
      icon="star-outline"
      label={t('borders.addFavourite')}
      onPress={() => set([...favourites, gateId])}
    />
  );
}
