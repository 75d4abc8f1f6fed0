import { Button } from '../../../shared/components/Button';
import { useWords } from '../../../shared/hooks/useWords';
import { openLink } from '../../../shared/utils/openLink';

/** Shows the address, since resellers with a surcharge look much like the real shop. */
export function ShopButton({ url }: { url: string }) {
  const { t } = useWords();
  const site = url.replace(/^https:\/\/(www\.)?|\/.*$/g, '');
  return (
    <Button
      kind="quiet"
      icon="open-in-new"
      label={t('costs.buy.shop', { site })}
      onPress={() => openLink(url)}
    />
  );
}
