import { useNavigation } from '@react-navigation/native';
import { RowsCard } from '../../../shared/components/Card';
import { ListRow } from '../../../shared/components/ListRow';
import { SwitchRow } from '../../../shared/components/SwitchRow';
import { useWords } from '../../../shared/hooks/useWords';
import { useDriverId } from '../../../store/session';
import { setPreferences, useSettings } from '../../../store/settings';

export function PrivacyRows() {
  const { t } = useWords();
  const { navigate } = useNavigation();
  const signedIn = useDriverId() !== null;
  const consented = useSettings(({ timeCrossings }) => timeCrossings);
  return (
    <RowsCard>
      {signedIn && (
        <SwitchRow
          title={t('account.timeCrossings')}
          detail={t('account.timeCrossingsExplained')}
          value={consented}
          onChange={timeCrossings => setPreferences({ timeCrossings })}
        />
      )}
      {signedIn && (
        <ListRow
          icon="account-cancel-outline"
          title={t('community.blocked.title')}
          onPress={() => navigate('BlockedDrivers')}
        />
      )}
      <ListRow
        icon="shield-lock-outline"
        title={t('account.privacy.title')}
        onPress={() => navigate('Privacy')}
      />
      <ListRow
        icon="copyright"
        title={t('account.licences.title')}
        onPress={() => navigate('Licences')}
      />
    </RowsCard>
  );
}
