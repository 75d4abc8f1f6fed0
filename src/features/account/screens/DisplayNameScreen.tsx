import { Screen } from '../../../shared/components/Screen';
import { useWords } from '../../../shared/hooks/useWords';
import type { ScreenProps } from '../../../shared/types/navigation';
import { DisplayNameForm } from '../components/DisplayNameForm';

export function DisplayNameScreen({ navigation }: ScreenProps<'DisplayName'>) {
  const { t } = useWords();
  return (
    <Screen kind="modal" title={t('account.changeName')}>
      <DisplayNameForm onSaved={navigation.goBack} />
    </Screen>
  );
}
