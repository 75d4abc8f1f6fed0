import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { emailSchema } from '@kervan/domain/accounts/signIn';
import { Button } from '../../../shared/components/Button';
import { FailureNotice } from '../../../shared/components/FailureNotice';
import { Text } from '../../../shared/components/Text';
import { FormField } from '../../../shared/components/TextField';
import { useWords } from '../../../shared/hooks/useWords';
import { refusalOf } from '../../../shared/services/failure';
import { useSendCode } from '../hooks/useAuthActions';

const formSchema = z.object({ email: emailSchema });

interface Props {
  email: string;
  onNext(step: 'code' | 'password', email: string): void;
}

export function EmailStep({ email: typedBefore, onNext }: Props) {
  const { t } = useWords();
  const sendCode = useSendCode();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: typedBefore },
  });

  const askForCode = handleSubmit(({ email }) =>
    sendCode.mutate(email, {
      onSettled(_reply, error) {
        // "Too soon" means that a code is already in their inbox.
        if (!error || refusalOf(error).reason === 'codeTooSoon') {
          onNext('code', email);
        }
      },
    }),
  );

  return (
    <>
      <Text variant="bodyLarge">{t('account.whySignIn')}</Text>
      <FormField
        control={control}
        name="email"
        label={t('account.email')}
        hint={t('account.emailHint')}
        whenInvalid={t('account.emailInvalid')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={() => askForCode()}
      />
      <FailureNotice error={sendCode.error} />
      <Button
        label={t('account.sendCode')}
        busy={sendCode.isPending}
        onPress={askForCode}
      />
      <Button
        kind="quiet"
        label={t('account.usePassword')}
        onPress={handleSubmit(({ email }) => onNext('password', email))}
      />
    </>
  );
}
