import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../../shared/components/Button';
import { useWords } from '../../../../shared/hooks/useWords';
import { changePlanner } from '../../../../store/planner';

export function RouteViaButton({ gateId }: { gateId: string }) {
  const { t } = useWords();
  const navigation = useNavigation();

  function openPlanner() {
    changePlanner({ gateIds: [gateId] });
    navigation.navigate('Tabs', { screen: 'Map' }, { pop: true });
  }

  return (
    <Button
      kind="secondary"
      icon="directions"
      label={t('routes.viaThisGate')}
      onPress={openPlanner}
    />
  );
}
