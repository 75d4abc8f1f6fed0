import { useNavigation } from '@react-navigation/native';
import { RowsCard } from '../../../shared/components/Card';
import { ListRow } from '../../../shared/components/ListRow';
import { useWords } from '../../../shared/hooks/useWords';
import { useProfile } from '../hooks/useProfile';

/** What only the server can grant: premium, and moderation. */
export function RoleRows() {
  const { t } = useWords();
  const { navigate } = useNavigation();
  const profile = useProfile().data;
  return (
    <RowsCard>
      <ListRow
        icon="crown-outline"
        title={t('premium.title')}
        detail={profile?.premium ? t('premium.active') : t('account.free')}
        onPress={() => navigate('Paywall')}
      />
      {profile?.role === 'moderator' && (
        <ListRow
          icon="shield-check-outline"
          title={t('moderation.title')}
          onPress={() => navigate('ModerationQueue')}
        />
      )}
    </RowsCard>
  );
}
