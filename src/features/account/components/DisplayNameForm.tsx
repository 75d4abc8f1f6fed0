import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import {
  DISPLAY_NAME_LENGTH,
  displayNameSchema,
} from '@kervan/domain/accounts/profile';
import { Button } from '../../../shared/components/Button';
import { FailureNotice } from '../../../shared/components/FailureNotice';
import { FormField } from '../../../shared/components/TextField';
import { useWords } from '../../../shared/hooks/useWords';
import { useProfile, useProfileUpdate } from '../hooks/useProfile';

const formSchema = z.object({ displayName: displayNameSchema });

export function DisplayNameForm({ onSaved }: { onSaved?(): void }) {
  const { t } = useWords();
  const profile = useProfile().data;
  const update = useProfileUpdate();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { displayName: profile?.displayName ?? '' },
  });
  const submit = handleSubmit(changes =>
    update.mutate(changes, { onSuccess: () => onSaved?.() }),
  );

  return (
    <>
      <FormField
        control={control}
        name="displayName"
        label={t('account.displayName')}
        hint={t('account.displayNameHint')}
        whenInvalid={t('account.displayNameInvalid', DISPLAY_NAME_LENGTH)}
        autoComplete="nickname"
        autoFocus
        onSubmitEditing={() => submit()}
      />
      <FailureNotice error={update.error} />
      <Button
        label={t('common.save')}
        busy={update.isPending}
        onPress={submit}
      />
    </>
  );
}
