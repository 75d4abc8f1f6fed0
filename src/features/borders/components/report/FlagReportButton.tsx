import { useNavigation } from '@react-navigation/native';
import { IconButton } from '../../../../shared/components/IconButton';
import { useWords } from '../../../../shared/hooks/useWords';
import { useSignInFirst } from '../../../account/hooks/useSignInFirst';

export function FlagReportButton({ reportId }: { reportId: string }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const signInFirst = useSignInFirst();
  const open = () =>
    navigation.navigate('Flag', { targetType: 'report', targetId: reportId });
  return (
    <IconButton
      icon="flag-outline"
      label={t('moderation.flag.title.report')}
      onPress={() => signInFirst(open)}
    />
  );
}
