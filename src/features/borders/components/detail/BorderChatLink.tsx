import { useNavigation } from '@react-navigation/native';
import { borderOf, type Gate } from '@kervan/domain/gates/gate';
import { RowsCard } from '../../../../shared/components/Card';
import { ListRow } from '../../../../shared/components/ListRow';
import { useWords } from '../../../../shared/hooks/useWords';

export function BorderChatLink({ gate }: { gate: Gate }) {
  const { t } = useWords();
  const navigation = useNavigation();
  return (
    <RowsCard>
      <ListRow
        icon="forum-outline"
        title={t('community.borderChat')}
        onPress={() =>
          navigation.navigate('Channel', { channelId: borderOf(gate) })
        }
      />
    </RowsCard>
  );
}
