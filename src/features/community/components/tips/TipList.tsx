import { sort } from 'd3-array';
import { useState } from 'react';
import { SectionList, StyleSheet } from 'react-native';
import { tipsByCountry, type TipFilter } from '@kervan/domain/community/tip';
import { fold } from '@kervan/domain/input/fold';
import { Button } from '../../../../shared/components/Button';
import { CountryOval } from '../../../../shared/components/CountryOval';
import { EmptyState } from '../../../../shared/components/EmptyState';
import { FeedStatus } from '../../../../shared/components/FeedStatus';
import { Column, Row } from '../../../../shared/components/Layout';
import { screenContent } from '../../../../shared/components/Screen';
import { Text } from '../../../../shared/components/Text';
import { space } from '../../../../shared/constants/theme';
import { useWords } from '../../../../shared/hooks/useWords';
import { useTips } from '../../hooks/useTips';
import { TipCard, UnpublishedTipCard } from './TipCard';
import { TipFilters } from './TipFilters';

export function TipList() {
  const { t, format } = useWords();
  const { feed, tips, unpublished, showMore } = useTips();
  const [filter, setFilter] = useState<TipFilter>({
    country: null,
    category: null,
  });
  const sections = sort(tipsByCountry(tips, filter), ([country]) =>
    fold(format.country(country)),
  ).map(([key, data]) => ({ key, data }));

  return (
    <SectionList
      sections={sections}
      renderSectionHeader={({ section }) => (
        <Row>
          <CountryOval country={section.key} />
          <Text variant="titleMedium" role="heading" fill>
            {format.country(section.key)}
          </Text>
        </Row>
      )}
      renderItem={({ item }) => <TipCard tip={item} />}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={[screenContent, styles.list]}
      ListHeaderComponent={
        <Column style={styles.header}>
          {tips.length > 0 && (
            <TipFilters filter={filter} onChange={setFilter} />
          )}
          <FeedStatus feed={feed} />
          {unpublished.map(item => (
            <UnpublishedTipCard key={item.id} item={item} />
          ))}
        </Column>
      }
      ListEmptyComponent={
        feed.data && !showMore && unpublished.length === 0 ? (
          <EmptyState
            icon="lightbulb-outline"
            title={t('community.tips.none')}
            text={t(
              tips.length > 0
                ? 'community.tips.noneText'
                : 'community.tips.beFirst',
            )}
          />
        ) : null
      }
      ListFooterComponent={
        showMore && (
          <Button kind="quiet" label={t('community.more')} onPress={showMore} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm },
  header: { paddingBottom: space.sm },
});
