import { memo } from 'react';
import { StyleSheet } from 'react-native';
import type { Tip, TipPayload } from '@kervan/domain/community/tip';
import { Badge } from '../../../../shared/components/Badge';
import { Card } from '../../../../shared/components/Card';
import { DeliveryStatus } from '../../../../shared/components/DeliveryStatus';
import { Icon } from '../../../../shared/components/Icon';
import { IconButton } from '../../../../shared/components/IconButton';
import { Row } from '../../../../shared/components/Layout';
import { Text } from '../../../../shared/components/Text';
import { space, TOUCH_TARGET } from '../../../../shared/constants/theme';
import type { Posted } from '../../../../shared/hooks/useOutbox';
import { useWords } from '../../../../shared/hooks/useWords';
import { useDriverId } from '../../../../store/session';
import { useSignInFirst } from '../../../account/hooks/useSignInFirst';
import { CATEGORY_ICONS } from '../../hooks/useTipOptions';
import { useUpvote } from '../../hooks/useTips';
import { PostActions } from '../PostActions';

function TipText({ category, text }: TipPayload) {
  const { t } = useWords();
  return (
    <>
      <Row>
        <Badge
          icon={CATEGORY_ICONS[category]}
          label={t(`community.category.${category}`)}
        />
      </Row>
      <Text variant="bodyLarge">{text}</Text>
    </>
  );
}

function Upvotes({ tip }: { tip: Tip }) {
  const { t, format } = useWords();
  const signInFirst = useSignInFirst();
  const { voted, upvotes, cast } = useUpvote(tip);
  return (
    <Row gap="none">
      <Text
        variant="titleMedium"
        aria-label={t('community.tips.upvotes', { count: upvotes })}
      >
        {format.number(upvotes)}
      </Text>
      {voted ? (
        <Row style={styles.voted}>
          <Icon
            name="thumb-up"
            size={24}
            tone="good"
            label={t('community.tips.upvoted')}
          />
        </Row>
      ) : (
        <IconButton
          icon="thumb-up-outline"
          tone="accent"
          label={t('community.tips.upvote')}
          onPress={() => signInFirst(cast)}
        />
      )}
    </Row>
  );
}

export const TipCard = memo(function PublishedTip({ tip }: { tip: Tip }) {
  const { t, format } = useWords();
  const driverId = useDriverId();
  const own = driverId !== null && tip.userId === driverId;
  return (
    <Card>
      <TipText {...tip} />
      <Row gap="none" style={styles.foot}>
        <Text variant="bodySmall" tone="neutral" fill>
          {tip.authorName ?? t('community.tips.fromReport')} ·{' '}
          {format.date(tip.createdAt)}
        </Text>
        <Upvotes tip={tip} />
        {!own && <PostActions targetType="tip" post={tip} />}
      </Row>
    </Card>
  );
});

/** The driver's own tip while it is pending, or after it was refused. */
export function UnpublishedTipCard({ item }: { item: Posted<TipPayload> }) {
  const { format } = useWords();
  return (
    <Card>
      <Text variant="titleMedium">{format.country(item.payload.country)}</Text>
      <TipText {...item.payload} />
      <DeliveryStatus item={item} />
    </Card>
  );
}

const styles = StyleSheet.create({
  foot: { marginVertical: -space.sm, marginEnd: -space.sm },
  voted: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    justifyContent: 'center',
  },
});
