import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '../../../shared/components/Button';
import { FailureNotice } from '../../../shared/components/FailureNotice';
import { Text } from '../../../shared/components/Text';
import { FormField } from '../../../shared/components/TextField';
import { useWords } from '../../../shared/hooks/useWords';
import { usePasswordSignIn } from '../hooks/useAuthActions';

const formSchema = z.object({ password: z.string().min(1) });

export function PasswordStep({ email }: { email: string }) {
  const { t } = useWords();
  const signIn = usePasswordSignIn(email);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { password: '' },
  });
  const submit = handleSubmit(({ password }) => signIn.mutate(password));

  return (
    <>
      <Text variant="bodyLarge">{t('account.passwordFor', { email })}</Text>
      <FormField
        control={control}
        name="password"
        label={t('account.password')}
        whenInvalid={t('account.passwordMissing')}
        secureTextEntry
        autoComplete="current-password"
        autoCapitalize="none"
        autoFocus
        onSubmitEditing={() => submit()}
      />
      <FailureNotice error={signIn.error} />
      <Button
        label={t('account.continue')}
        busy={signIn.isPending}
        onPress={submit}
      />
    </>
  );
}
