import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { stepAt } from '@kervan/domain/navigation/course';
import type { Progress } from '@kervan/domain/navigation/guidance';
import type { Route } from '@kervan/domain/routes/route';
import { Card } from '../../../shared/components/Card';
import { Icon } from '../../../shared/components/Icon';
import { Column, Row } from '../../../shared/components/Layout';
import { Text } from '../../../shared/components/Text';
import { space, useAppTheme } from '../../../shared/constants/theme';
import { useWords } from '../../../shared/hooks/useWords';
import type { IconName } from '../../../shared/types/icon';
import { useGates } from '../../borders/hooks/useGates';
import { distanceText } from '../utils/distanceWords';
import { stepIcon } from '../utils/stepIcon';
import { actionText, roadName } from '../utils/stepWords';

/** A step that follows this closely is shown with the one before it. */
const CLOSE_BEHIND_KM = 0.2;

interface Props {
  route: Route;
  progress: Progress;
}

function Sign({ icon, children }: PropsWithChildren<{ icon: IconName }>) {
  const { tones } = useAppTheme();
  return (
    <Card style={[styles.sign, { backgroundColor: tones.accent.ground }]}>
      <Row gap="md">
        <Icon name={icon} size={52} tone="accent" />
        <Column gap="none" fill>
          {children}
        </Column>
      </Row>
    </Card>
  );
}

function NextTurn({ route, progress: { stepIndex, atKm } }: Props) {
  const words = useWords();
  const { t } = words;
  const names = { route, gates: useGates().data ?? [] };
  const step = stepAt(route, stepIndex + 1);
  const after = route.steps[stepIndex + 2];
  const { towards } = step;
  const road = roadName(words, step);
  const way = [road, towards && t('navigation.towards', { towards })].filter(
    Boolean,
  );
  return (
    <Sign icon={stepIcon(step)}>
      <Text variant="headlineLarge" maxFontSizeMultiplier={1.2}>
        {distanceText(words, step.atKm - atKm)}
      </Text>
      <Text variant="titleLarge" role="heading">
        {actionText(words, names, step)}
      </Text>
      {way.length > 0 && <Text variant="bodyLarge">{way.join(' · ')}</Text>}
      {after && after.atKm - step.atKm < CLOSE_BEHIND_KM && (
        <Text tone="neutral">
          {t('navigation.then', { action: actionText(words, names, after) })}
        </Text>
      )}
    </Sign>
  );
}

/** All that the approximate network knows: the road, the next town and the next border. */
function PresentRoad({ route, progress: { stepIndex, atKm } }: Props) {
  const words = useWords();
  const { t, format } = words;
  const present = stepAt(route, stepIndex);
  const road = roadName(words, present);
  const border = route.steps.find(
    (step, index) => step.kind === 'border' && index > stepIndex,
  )?.border;
  return (
    <Sign icon="road-variant">
      {road && (
        <Text variant="headlineLarge" maxFontSizeMultiplier={1.2}>
          {road}
        </Text>
      )}
      <Text variant="titleLarge" role="heading">
        {t('navigation.towards', { towards: present.towards })}
      </Text>
      {border && (
        <Text>
          {t('navigation.placeIn', {
            place: format.country(border.into),
            distance: distanceText(words, border.atKm - atKm),
          })}
        </Text>
      )}
      <Text variant="bodySmall" tone="neutral">
        {t('navigation.approximate')}
      </Text>
    </Sign>
  );
}

export function Banner(props: Props) {
  return props.route.precision === 'street' ? (
    <NextTurn {...props} />
  ) : (
    <PresentRoad {...props} />
  );
}

const styles = StyleSheet.create({
  sign: { paddingVertical: space.sm + space.xs },
});
