import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { passwordSchema } from '@kervan/domain/accounts/signIn';
import { Button } from '../../../shared/components/Button';
import { FailureNotice } from '../../../shared/components/FailureNotice';
import { Screen } from '../../../shared/components/Screen';
import { FormField } from '../../../shared/components/TextField';
import { useWords } from '../../../shared/hooks/useWords';
import { refusalOf } from '../../../shared/services/failure';
import type { ScreenProps } from '../../../shared/types/navigation';
import { useSession } from '../../../store/session';
import { showToast } from '../../../store/toast';
import { CodeStep } from '../components/CodeStep';
import { useSendCode, useSetPassword } from '../hooks/useAuthActions';

const formSchema = z.object({ password: passwordSchema });

/** Firebase changes a password only soon after a sign-in. */
function ConfirmByCode({
  email,
  onConfirmed,
}: {
  email: string;
  onConfirmed(): void;
}) {
  const { t } = useWords();
  const sendCode = useSendCode();
  if (sendCode.isSuccess) {
    return <CodeStep email={email} onSignedIn={onConfirmed} />;
  }
  return (
    <>
      <FailureNotice error={sendCode.error} />
      <Button
        label={t('account.sendCode')}
        busy={sendCode.isPending}
        onPress={() => sendCode.mutate(email)}
      />
    </>
  );
}

export function PasswordScreen({ navigation }: ScreenProps<'Password'>) {
  const { t } = useWords();
  const { driver } = useSession();
  const setPassword = useSetPassword();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { password: '' },
  });

  const save = handleSubmit(({ password }) =>
    setPassword.mutate(password, {
      onSuccess() {
        showToast(t('account.passwordSaved'));
        navigation.goBack();
      },
    }),
  );

  return (
    <Screen kind="modal" title={t('account.setPassword')}>
      <FormField
        control={control}
        name="password"
        label={t('account.newPassword')}
        hint={t('account.newPasswordHint')}
        whenInvalid={t('account.newPasswordInvalid', {
          least: passwordSchema.minLength,
          most: passwordSchema.maxLength,
        })}
        secureTextEntry
        autoComplete="new-password"
        autoCapitalize="none"
        autoFocus
      />
      <FailureNotice error={setPassword.error} />
      {driver && refusalOf(setPassword.error).reason === 'signInAgain' ? (
        <ConfirmByCode email={driver.email} onConfirmed={save} />
      ) : (
        <Button
          label={t('common.save')}
          busy={setPassword.isPending}
          onPress={save}
        />
      )}
    </Screen>
  );
}
