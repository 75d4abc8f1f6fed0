import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../shared/components/Button';
import { Card, RowsCard } from '../../../shared/components/Card';
import { FeedStatus } from '../../../shared/components/FeedStatus';
import { ListRow } from '../../../shared/components/ListRow';
import { Text } from '../../../shared/components/Text';
import { useWords } from '../../../shared/hooks/useWords';
import { useSession } from '../../../store/session';
import { useProfile } from '../hooks/useProfile';

export function AccountCard() {
  const { t } = useWords();
  const navigation = useNavigation();
  const { driver } = useSession();
  const profile = useProfile();

  if (!driver) {
    return (
      <Card>
        <Text variant="titleMedium">{t('account.guest')}</Text>
        <Text tone="neutral">{t('account.whySignIn')}</Text>
        <Button
          label={t('account.signIn')}
          onPress={() => navigation.navigate('SignIn')}
        />
      </Card>
    );
  }
  return (
    <>
      <FeedStatus feed={profile} />
      <RowsCard>
        <ListRow
          icon="account-outline"
          title={profile.data?.displayName ?? t('account.chooseName')}
          detail={driver.email}
          accessibilityHint={t('account.changeName')}
          onPress={() => navigation.navigate('DisplayName')}
        />
        <ListRow
          icon="key-outline"
          title={t('account.setPassword')}
          onPress={() => navigation.navigate('Password')}
        />
      </RowsCard>
    </>
  );
}
