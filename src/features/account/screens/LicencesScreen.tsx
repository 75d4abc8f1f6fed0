import { RowsCard } from '../../../shared/components/Card';
import { Fold } from '../../../shared/components/Fold';
import { LinkRow } from '../../../shared/components/LinkRow';
import { ListRow } from '../../../shared/components/ListRow';
import { Screen } from '../../../shared/components/Screen';
import { Text } from '../../../shared/components/Text';
import { useWords } from '../../../shared/hooks/useWords';
import { CREDITS } from '../../../shared/legal/credits';
import libraries from '../../../shared/legal/libraries.json';

export function LicencesScreen() {
  const { t } = useWords();
  return (
    <Screen title={t('account.licences.title')}>
      <RowsCard>
        {CREDITS.map(({ topic, credit, url }) => (
          <LinkRow
            key={topic}
            title={t(`account.licences.${topic}`)}
            detail={credit}
            url={url}
          />
        ))}
      </RowsCard>
      <Text tone="neutral">{t('account.licences.elsewhere')}</Text>
      <Fold rows icon="code-braces" title={t('account.licences.libraries')}>
        {Object.entries(libraries).map(([name, licence]) => (
          <ListRow key={name} title={name} detail={licence} />
        ))}
      </Fold>
    </Screen>
  );
}
