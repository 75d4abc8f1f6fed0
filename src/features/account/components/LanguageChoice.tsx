import type { Language } from '@kervan/domain/language';
import { Choice, type Option } from '../../../shared/components/Choice';
import { useWords } from '../../../shared/hooks/useWords';
import { setPreferences, useSettings } from '../../../store/settings';

/** Each language goes by its own name, so that anyone can find theirs. */
const LANGUAGES: Option<Language | null>[] = [
  { value: 'tr', label: 'Türkçe' },
  { value: 'de', label: 'Deutsch' },
  { value: 'en', label: 'English' },
];

export function LanguageChoice() {
  const { t } = useWords();
  const chosen = useSettings(({ language }) => language);
  return (
    <Choice
      label={t('account.language')}
      options={[
        { value: null, label: t('account.phoneLanguage') },
        ...LANGUAGES,
      ]}
      value={chosen}
      onChange={language => setPreferences({ language })}
    />
  );
}
