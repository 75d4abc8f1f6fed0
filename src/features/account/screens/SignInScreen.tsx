import { useEffect, useState } from 'react';
import { Button } from '../../../shared/components/Button';
import { FeedStatus } from '../../../shared/components/FeedStatus';
import { Screen } from '../../../shared/components/Screen';
import { Text } from '../../../shared/components/Text';
import { useWords } from '../../../shared/hooks/useWords';
import type { ScreenProps } from '../../../shared/types/navigation';
import { useDriverId } from '../../../store/session';
import { CodeStep } from '../components/CodeStep';
import { DisplayNameForm } from '../components/DisplayNameForm';
import { EmailStep } from '../components/EmailStep';
import { PasswordStep } from '../components/PasswordStep';
import { useProfile } from '../hooks/useProfile';

function SignInSteps() {
  const { t } = useWords();
  const [step, setStep] = useState<'email' | 'code' | 'password'>('email');
  const [email, setEmail] = useState('');

  if (step === 'email') {
    return (
      <EmailStep
        email={email}
        onNext={(next, typed) => {
          setEmail(typed);
          setStep(next);
        }}
      />
    );
  }
  return (
    <>
      {step === 'code' ? (
        <CodeStep email={email} />
      ) : (
        <PasswordStep email={email} />
      )}
      <Button
        kind="quiet"
        label={t('account.startOver')}
        onPress={() => setStep('email')}
      />
    </>
  );
}

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { t } = useWords();
  const signedIn = useDriverId() !== null;
  const profile = useProfile();
  const finished = Boolean(profile.data?.displayName);

  useEffect(() => {
    if (finished) {
      navigation.goBack();
    }
  }, [finished, navigation]);

  return (
    <Screen kind="modal" title={t('account.signIn')}>
      {signedIn ? <FeedStatus feed={profile} /> : <SignInSteps />}
      {profile.data && !finished && (
        <>
          <Text variant="bodyLarge">{t('account.welcome')}</Text>
          <DisplayNameForm />
        </>
      )}
    </Screen>
  );
}
