import { useEffect, useRef } from 'react';
import { FlatList, ScrollView, StyleSheet } from 'react-native';
import type { Message, MessagePayload } from '@kervan/domain/community/message';
import type { ChannelId } from '@kervan/domain/community/channel';
import { Button } from '../../../../shared/components/Button';
import { EmptyState } from '../../../../shared/components/EmptyState';
import { FeedStatus } from '../../../../shared/components/FeedStatus';
import { Column } from '../../../../shared/components/Layout';
import { space } from '../../../../shared/constants/theme';
import { useNow } from '../../../../shared/hooks/useNow';
import type { Posted } from '../../../../shared/hooks/useOutbox';
import { useWords } from '../../../../shared/hooks/useWords';
import { useMessages } from '../../hooks/useMessages';
import { MessageRow, UnpublishedMessageRow } from './MessageRow';

/** A new message moves the list only for a driver who is at its end. */
const KEEP_PLACE = { minIndexForVisible: 0, autoscrollToTopThreshold: 80 };

export function MessageList({ channelId }: { channelId: ChannelId }) {
  const { t } = useWords();
  const now = useNow();
  const { feed, messages, showMore } = useMessages(channelId);
  const list = useRef<FlatList<Message | Posted<MessagePayload>>>(null);

  const justWritten = messages.find(item => 'delivery' in item)?.id;
  useEffect(() => {
    if (justWritten) {
      list.current?.scrollToOffset({ offset: 0 });
    }
  }, [justWritten]);

  return (
    <>
      <Column style={styles.status}>
        <FeedStatus feed={feed} />
      </Column>
      {feed.data && messages.length === 0 && !showMore ? (
        <ScrollView>
          <EmptyState
            icon="forum-outline"
            title={t('community.quiet')}
            text={t('community.quietText')}
          />
        </ScrollView>
      ) : (
        <FlatList
          ref={list}
          inverted
          data={messages}
          renderItem={({ item }) =>
            'delivery' in item ? (
              <UnpublishedMessageRow item={item} />
            ) : (
              <MessageRow message={item} now={now} />
            )
          }
          // Drawing a row fetches its image, so few are drawn beyond the screen.
          windowSize={2}
          maintainVisibleContentPosition={KEEP_PLACE}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.messages}
          ListFooterComponent={
            showMore && (
              <Button
                kind="quiet"
                label={t('community.older')}
                onPress={showMore}
              />
            )
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  status: { paddingHorizontal: space.md },
  messages: { padding: space.md, gap: space.sm },
});
