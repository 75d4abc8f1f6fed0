import { Screen } from '../../../shared/components/Screen';
import { Section } from '../../../shared/components/Section';
import { useWords } from '../../../shared/hooks/useWords';
import { useDriverId } from '../../../store/session';
import { setPreferences, useSettings } from '../../../store/settings';
import { AccountCard } from '../components/AccountCard';
import { AlertSwitches } from '../components/AlertSwitches';
import { DeletionButton } from '../components/DeletionButton';
import { LanguageChoice } from '../components/LanguageChoice';
import { PrivacyRows } from '../components/PrivacyRows';
import { RoleRows } from '../components/RoleRows';
import { SignOutButton } from '../components/SignOutButton';
import { VehicleEditor } from '../components/VehicleEditor';

export function ProfileScreen() {
  const { t } = useWords();
  const driverId = useDriverId();
  const vehicle = useSettings(settings => settings.vehicle);

  return (
    <Screen title={t('account.profile')}>
      <AccountCard />
      <RoleRows />
      <Section title={t('account.language')}>
        <LanguageChoice />
      </Section>
      <Section title={t('account.vehicle')}>
        <VehicleEditor
          vehicle={vehicle}
          onChange={changed => setPreferences({ vehicle: changed })}
        />
      </Section>
      <Section title={t('account.alerts.title')}>
        <AlertSwitches />
      </Section>
      <Section title={t('account.yourData')}>
        <PrivacyRows />
      </Section>
      {driverId !== null && (
        <>
          <SignOutButton />
          <DeletionButton />
        </>
      )}
    </Screen>
  );
}
