import { directionSchema, type Direction } from '@kervan/domain/gates/gate';
import { Choice } from '../../../shared/components/Choice';
import { useWords } from '../../../shared/hooks/useWords';
import { useSettings } from '../../../store/settings';

/** Switches the remembered direction. */
export function DirectionChoice() {
  const { t } = useWords();
  return (
    <Choice<Direction>
      label={t('borders.direction')}
      options={directionSchema.options.map(value => ({
        value,
        label: t(`borders.${value}`),
      }))}
      value={useSettings(({ direction }) => direction)}
      onChange={direction => useSettings.setState({ direction })}
    />
  );
}
