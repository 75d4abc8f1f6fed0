import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { CODE_LENGTH, codeSchema } from '@kervan/domain/accounts/signIn';
import { Button } from '../../../shared/components/Button';
import { FailureNotice } from '../../../shared/components/FailureNotice';
import { Text } from '../../../shared/components/Text';
import { FormField } from '../../../shared/components/TextField';
import { useWords } from '../../../shared/hooks/useWords';
import { showToast } from '../../../store/toast';
import { useCodeSignIn, useSendCode } from '../hooks/useAuthActions';

const formSchema = z.object({ code: codeSchema });

interface Props {
  email: string;
  onSignedIn?(): void;
}

export function CodeStep({ email, onSignedIn }: Props) {
  const { t } = useWords();
  const signIn = useCodeSignIn(email);
  const sendCode = useSendCode();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { code: '' },
  });

  const submit = handleSubmit(({ code }) => {
    sendCode.reset();
    signIn.mutate(code, { onSuccess: () => onSignedIn?.() });
  });

  function sendAgain() {
    signIn.reset();
    sendCode.mutate(email, {
      onSuccess: () => showToast(t('account.codeSentAgain')),
    });
  }

  return (
    <>
      <Text variant="bodyLarge">{t('account.codeSent', { email })}</Text>
      <FormField
        control={control}
        name="code"
        label={t('account.code')}
        whenInvalid={t('account.codeInvalid', { length: CODE_LENGTH })}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={() => submit()}
      />
      <FailureNotice error={signIn.error ?? sendCode.error} />
      <Button
        label={t('account.continue')}
        busy={signIn.isPending}
        onPress={submit}
      />
      <Button
        kind="quiet"
        label={t('account.sendAgain')}
        busy={sendCode.isPending}
        onPress={sendAgain}
      />
    </>
  );
}
