import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import type { SavedRoute } from '@kervan/domain/routes/savedRoute';
import { Button } from '../../../../shared/components/Button';
import { Card } from '../../../../shared/components/Card';
import { ChangeStatus } from '../../../../shared/components/ChangeStatus';
import { IconButton } from '../../../../shared/components/IconButton';
import { Column, Row } from '../../../../shared/components/Layout';
import { ListRow } from '../../../../shared/components/ListRow';
import { space } from '../../../../shared/constants/theme';
import type { OwnDocument } from '../../../../shared/hooks/useOwnDocuments';
import { useWords } from '../../../../shared/hooks/useWords';
import { openSavedRoute } from '../../../../store/planner';
import { tripName } from '../../utils/adviceWords';

interface Props {
  document: OwnDocument<SavedRoute>;
  onRename(): void;
  onDelete(): void;
}

function Summary({ saved }: { saved: SavedRoute }) {
  const { format } = useWords();
  const navigation = useNavigation();
  const { name, route, createdAt } = saved;
  const facts = [
    tripName(route),
    format.km(route.distanceKm),
    format.date(createdAt),
  ];

  function open() {
    openSavedRoute(saved);
    navigation.navigate('Tabs', { screen: 'Map' }, { pop: true });
  }

  return (
    <ListRow
      title={name}
      detail={facts.filter(fact => fact !== name).join(' · ')}
      end={false}
      onPress={open}
    />
  );
}

/** A swipe uncovers Rename and Delete, and so does the button at the row's end. */
export function SavedRouteRow({
  document: { value, change },
  onRename,
  onDelete,
}: Props) {
  const { t } = useWords();
  const swipeable = useRef<SwipeableMethods>(null);
  const [unfolded, setUnfolded] = useState(false);

  const closeAnd = (action: () => void) => () => {
    swipeable.current?.close();
    setUnfolded(false);
    action();
  };
  const actions = (
    <>
      <Button
        kind="secondary"
        fill
        label={t('routes.saved.rename')}
        onPress={closeAnd(onRename)}
      />
      <Button
        kind="danger"
        fill
        label={t('common.delete')}
        onPress={closeAnd(onDelete)}
      />
    </>
  );

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      renderRightActions={() => (
        <Row aria-hidden style={styles.uncovered}>
          {actions}
        </Row>
      )}
    >
      <Card style={styles.card}>
        <Row gap="none">
          <Column fill>
            <Summary saved={value} />
          </Column>
          <IconButton
            icon={unfolded ? 'chevron-up' : 'dots-vertical'}
            label={t('routes.saved.actions', { name: value.name })}
            onPress={() => setUnfolded(!unfolded)}
          />
        </Row>
        {change && change.delivery.state !== 'sent' && (
          <Column style={styles.below}>
            <ChangeStatus change={change} />
          </Column>
        )}
        {unfolded && <Row style={styles.below}>{actions}</Row>}
      </Card>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  uncovered: { paddingStart: space.sm },
  below: { paddingHorizontal: space.md, paddingBottom: space.sm + space.xs },
});
