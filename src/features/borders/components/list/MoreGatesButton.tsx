import { Button } from '../../../../shared/components/Button';
import { useWords } from '../../../../shared/hooks/useWords';

interface Props {
  /** How many gates are folded away. */
  count: number;
  unfolded: boolean;
  onChange(unfolded: boolean): void;
}

export function MoreGatesButton({ count, unfolded, onChange }: Props) {
  const { t } = useWords();
  return (
    <Button
      kind="quiet"
      icon={unfolded ? 'chevron-up' : 'chevron-down'}
      label={
        unfolded ? t('borders.fewerGates') : t('borders.moreGates', { count })
      }
      onPress={() => onChange(!unfolded)}
    />
  );
}
