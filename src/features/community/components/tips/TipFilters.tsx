import type { TipFilter } from '@kervan/domain/community/tip';
import { Row } from '../../../../shared/components/Layout';
import { useWords } from '../../../../shared/hooks/useWords';
import { useTipOptions } from '../../hooks/useTipOptions';
import { PickerButton } from './PickerButton';

interface Props {
  filter: TipFilter;
  onChange(filter: TipFilter): void;
}

export function TipFilters({ filter, onChange }: Props) {
  const { t } = useWords();
  const { countries, categories } = useTipOptions();
  return (
    <Row wrap>
      <PickerButton
        title={t('community.tips.country')}
        options={[
          { value: null, label: t('community.tips.allCountries') },
          ...countries,
        ]}
        value={filter.country}
        onChange={country => onChange({ ...filter, country })}
      />
      <PickerButton
        title={t('community.tips.category')}
        options={[
          { value: null, label: t('community.tips.allCategories') },
          ...categories,
        ]}
        value={filter.category}
        onChange={category => onChange({ ...filter, category })}
      />
    </Row>
  );
}
