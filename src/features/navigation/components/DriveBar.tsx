import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { ListRow } from '../../../shared/components/ListRow';
import { useAppTheme } from '../../../shared/constants/theme';
import { useWords } from '../../../shared/hooks/useWords';
import { useDrive, useDriveState } from '../../../store/drive';

/** Above the tabs: the way back to a drive that goes on while its screen is closed. */
export function DriveBar() {
  const { t } = useWords();
  const { tones } = useAppTheme();
  const { navigate } = useNavigation();
  const state = useDriveState();
  const destination = useDrive(
    ({ drive }) => drive?.course.route.destination.label,
  );
  if (state === 'ended') {
    return null;
  }
  const tone = state === 'active' ? 'accent' : 'warn';
  return (
    <View style={{ backgroundColor: tones[tone].ground }}>
      <ListRow
        icon="navigation-variant"
        tone={tone}
        title={
          state === 'active'
            ? t('navigation.to', { destination })
            : t('navigation.needsLocation')
        }
        onPress={() => navigate('Navigation')}
      />
    </View>
  );
}
