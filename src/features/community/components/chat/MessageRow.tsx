import { memo, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import type { Message, MessagePayload } from '@kervan/domain/community/message';
import { DeliveryStatus } from '../../../../shared/components/DeliveryStatus';
import { Column, Row } from '../../../../shared/components/Layout';
import { Text } from '../../../../shared/components/Text';
import {
  corner,
  space,
  TOUCH_TARGET,
  useAppTheme,
} from '../../../../shared/constants/theme';
import type { Posted } from '../../../../shared/hooks/useOutbox';
import { useWords } from '../../../../shared/hooks/useWords';
import { useDriverId } from '../../../../store/session';
import { PostActions } from '../PostActions';
import { MessagePhoto, Photo } from './Photo';

function Bubble({
  own,
  text,
  children,
}: PropsWithChildren<{ own: boolean; text: string }>) {
  const { colors } = useAppTheme();
  const backgroundColor = own ? colors.primaryContainer : colors.surface;
  return (
    <Column gap="xs" style={[styles.bubble, { backgroundColor }]}>
      {children}
      {text ? <Text variant="bodyLarge">{text}</Text> : null}
    </Column>
  );
}

export const MessageRow = memo(function PublishedMessage({
  message,
  now,
}: {
  message: Message;
  now: number;
}) {
  const { t, format } = useWords();
  const own = message.userId === useDriverId();
  return (
    <Row gap="none" style={own && styles.own}>
      <Bubble own={own} text={message.text}>
        <Text variant="bodySmall" tone="neutral">
          <Text variant="labelLarge">
            {own ? t('community.you') : message.authorName}
          </Text>
          {` · ${format.age(message.createdAt, now)}`}
        </Text>
        {message.hasImage && <MessagePhoto messageId={message.id} />}
      </Bubble>
      {!own && <PostActions targetType="message" post={message} />}
    </Row>
  );
});

/** The driver's own message while it is pending, or after it was refused. */
export function UnpublishedMessageRow({
  item,
}: {
  item: Posted<MessagePayload>;
}) {
  const { text, image } = item.payload;
  return (
    <Column gap="xs">
      <Row style={styles.own}>
        <Bubble own text={text}>
          {image !== null && <Photo image={image} />}
        </Bubble>
      </Row>
      <Column style={item.delivery.state !== 'failed' && styles.badge}>
        <DeliveryStatus item={item} />
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  bubble: {
    flexShrink: 1,
    borderRadius: corner.lg,
    paddingHorizontal: space.md,
    paddingVertical: space.sm + space.xs,
  },
  own: { justifyContent: 'flex-end', paddingStart: TOUCH_TARGET },
  badge: { alignSelf: 'flex-end' },
});
