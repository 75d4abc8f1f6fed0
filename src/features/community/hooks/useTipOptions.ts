import { sort } from 'd3-array';
import {
  tipCategorySchema,
  type TipCategory,
} from '@kervan/domain/community/tip';
import { countrySchema } from '@kervan/domain/countries';
import { fold } from '@kervan/domain/input/fold';
import { useWords } from '../../../shared/hooks/useWords';
import type { IconName } from '../../../shared/types/icon';

export const CATEGORY_ICONS: Record<TipCategory, IconName> = {
  border: 'boom-gate',
  fuel: 'gas-station',
  rule: 'sign-caution',
  stay: 'bed',
  other: 'lightbulb-outline',
};

/** The countries and categories that a tip can have, in the driver's language. */
export function useTipOptions() {
  const { t, format } = useWords();
  const countries = countrySchema.options.map(value => ({
    value,
    label: format.country(value),
  }));
  return {
    countries: sort(countries, ({ label }) => fold(label)),
    categories: tipCategorySchema.options.map(value => ({
      value,
      label: t(`community.category.${value}`),
      icon: CATEGORY_ICONS[value],
    })),
  };
}
