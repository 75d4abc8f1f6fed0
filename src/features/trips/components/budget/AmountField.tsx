import type { ComponentProps } from 'react';
import { z } from 'zod';
import { amountSchema, MAX_AMOUNT_EUR } from '@kervan/domain/costs/budget';
import { parseEuros } from '@kervan/domain/input/euros';
import { NumberField } from '../../../../shared/components/NumberField';
import { useWords } from '../../../../shared/hooks/useWords';

export const typedAmountSchema = z
  .string()
  .transform(parseEuros)
  .pipe(amountSchema);

export function AmountField(
  props: Omit<ComponentProps<typeof NumberField>, 'parse' | 'whenInvalid'>,
) {
  const { t } = useWords();
  return (
    <NumberField
      {...props}
      parse={text => typedAmountSchema.safeParse(text).data ?? null}
      whenInvalid={t('trips.amountInvalid', { most: MAX_AMOUNT_EUR })}
    />
  );
}
