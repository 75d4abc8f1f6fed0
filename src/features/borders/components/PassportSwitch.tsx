import { SwitchRow } from '../../../shared/components/SwitchRow';
import { useWords } from '../../../shared/hooks/useWords';
import { useSettings } from '../../../store/settings';

export function PassportSwitch() {
  const { t } = useWords();
  return (
    <SwitchRow
      title={t('borders.passportsQualify')}
      detail={t('borders.passportsExplained')}
      value={useSettings(({ passportsQualify }) => passportsQualify)}
      onChange={passportsQualify => useSettings.setState({ passportsQualify })}
    />
  );
}
