import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { MAX_POST_LENGTH } from '@kervan/domain/community/post';
import {
  tipFormSchema,
  type TipDraft,
  type TipPayload,
} from '@kervan/domain/community/tip';
import { Button } from '../../../../shared/components/Button';
import { FailureNotice } from '../../../../shared/components/FailureNotice';
import { Column, Row } from '../../../../shared/components/Layout';
import { Screen } from '../../../../shared/components/Screen';
import { Text } from '../../../../shared/components/Text';
import { FormField } from '../../../../shared/components/TextField';
import { useWords } from '../../../../shared/hooks/useWords';
import { useTipOptions } from '../../hooks/useTipOptions';
import { PickerButton } from './PickerButton';

interface Props {
  title: string;
  hint: string;
  start: TipDraft;
  sending: { isPending: boolean; error: unknown };
  onChange?(draft: TipDraft): void;
  onSubmit(tip: TipPayload): void;
}

/** The screen on which a driver writes a tip, or a moderator makes one of a report. */
export function TipForm({
  title,
  hint,
  start,
  sending,
  onChange,
  onSubmit,
}: Props) {
  const { t, format } = useWords();
  const { countries, categories } = useTipOptions();
  const { control, handleSubmit, subscribe } = useForm({
    resolver: zodResolver(tipFormSchema),
    defaultValues: start,
  });
  const country = useController({ control, name: 'country' });
  const category = useController({ control, name: 'category' });

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => onChange?.({ ...values }),
      }),
    [subscribe, onChange],
  );

  return (
    <Screen
      kind="modal"
      title={title}
      footer={
        <>
          <FailureNotice error={sending.error} />
          <Button
            label={t('community.tips.publish')}
            busy={sending.isPending}
            onPress={handleSubmit(onSubmit)}
          />
        </>
      }
    >
      <Column gap="xs">
        <Row wrap>
          <PickerButton
            title={t('community.tips.chooseCountry')}
            options={countries}
            value={country.field.value}
            onChange={country.field.onChange}
          />
          <PickerButton
            title={t('community.tips.category')}
            options={categories}
            value={category.field.value}
            onChange={category.field.onChange}
          />
        </Row>
        {country.fieldState.invalid && (
          <Text variant="bodySmall" tone="bad" aria-live="polite">
            {t('community.tips.countryMissing')}
          </Text>
        )}
      </Column>
      <FormField
        control={control}
        name="text"
        label={t('community.tips.text')}
        hint={hint}
        whenInvalid={t('community.tips.textInvalid', {
          most: format.number(MAX_POST_LENGTH),
        })}
        multiline
        contentStyle={styles.text}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ text: { minHeight: 132 } });
