import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import {
  extraSchema,
  MAX_AMOUNT_EUR,
  type Extra,
} from '@kervan/domain/costs/budget';
import { Button } from '../../../../shared/components/Button';
import { Dialog } from '../../../../shared/components/Dialog';
import { FormField } from '../../../../shared/components/TextField';
import { useLanguage } from '../../../../shared/hooks/useLanguage';
import { useWords } from '../../../../shared/hooks/useWords';
import { typedAmountSchema } from './AmountField';

const formSchema = extraSchema.extend({ eur: typedAmountSchema });

interface Props {
  /** Undefined for a new one. */
  extra: Extra | undefined;
  onDone(extra: Extra): void;
  onDismiss(): void;
}

export function ExtraDialog({ extra, onDone, onDismiss }: Props) {
  const { t } = useWords();
  const language = useLanguage();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      label: extra?.label ?? '',
      eur: extra?.eur.toLocaleString(language, { useGrouping: false }) ?? '',
    },
  });
  return (
    <Dialog
      title={t('trips.extra.title')}
      onDismiss={onDismiss}
      action={
        <Button
          label={t('common.done')}
          onPress={handleSubmit(typed => onDone(typed))}
        />
      }
    >
      <FormField
        control={control}
        name="label"
        label={t('trips.extra.label')}
        hint={t('trips.extra.examples')}
        whenInvalid={t('trips.extra.labelInvalid', {
          most: extraSchema.shape.label.maxLength,
        })}
        autoFocus={!extra}
      />
      <FormField
        control={control}
        name="eur"
        label={t('trips.extra.amount')}
        whenInvalid={t('trips.amountInvalid', { most: MAX_AMOUNT_EUR })}
        inputMode="decimal"
      />
    </Dialog>
  );
}
