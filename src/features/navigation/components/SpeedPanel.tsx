import { StyleSheet, View } from 'react-native';
import type { SpeedLimit } from '@kervan/domain/navigation/speedLimit';
import { Card } from '../../../shared/components/Card';
import { Icon } from '../../../shared/components/Icon';
import { Column, Row } from '../../../shared/components/Layout';
import { Text } from '../../../shared/components/Text';
import { space, useAppTheme } from '../../../shared/constants/theme';
import { useWords } from '../../../shared/hooks/useWords';

/** A phone's speed is no more exact than this. */
const LEEWAY_KMH = 3;

const ROADS = [
  { road: 'town', icon: 'home-city' },
  { road: 'openRoad', icon: 'road-variant' },
  { road: 'motorway', icon: 'highway' },
] as const;

function PostedLimit({ kmh }: { kmh: number }) {
  const { t } = useWords();
  const { tones } = useAppTheme();
  return (
    <View
      accessible
      role="img"
      aria-label={t('navigation.speed.posted', { kmh })}
      style={[styles.sign, { borderColor: tones.bad.ink }]}
    >
      <Text variant="headlineSmall" maxFontSizeMultiplier={1}>
        {kmh}
      </Text>
    </View>
  );
}

function GeneralLimits({ country, limits }: SpeedLimit & { kind: 'general' }) {
  const { t } = useWords();
  return (
    <Column gap="none" style={styles.shrinks}>
      <Text variant="bodySmall" tone="neutral">
        {t('navigation.speed.general', { country })}
      </Text>
      <Row gap="md">
        {ROADS.map(({ road, icon }) => (
          <Column key={road} gap="none" style={styles.centred}>
            <Icon name={icon} size={16} label={t(`navigation.speed.${road}`)} />
            <Text variant="titleSmall">
              {limits[road] ?? t('navigation.speed.none')}
            </Text>
          </Column>
        ))}
      </Row>
    </Column>
  );
}

interface Props {
  /** Both are null while they are unknown. */
  speedKmh: number | null;
  limit: SpeedLimit | null;
}

export function SpeedPanel({ speedKmh, limit }: Props) {
  const { t } = useWords();
  const { colors } = useAppTheme();
  const tooFast =
    limit?.kind === 'posted' && (speedKmh ?? 0) > limit.kmh + LEEWAY_KMH;
  return (
    <Card style={[styles.panel, { borderColor: colors.outlineVariant }]}>
      <Column gap="none" style={[styles.centred, styles.speed]}>
        <Text
          variant="headlineLarge"
          tone={tooFast ? 'bad' : undefined}
          maxFontSizeMultiplier={1.1}
        >
          {speedKmh === null ? '–' : Math.round(speedKmh)}
        </Text>
        <Row gap="xs">
          {tooFast && (
            <Icon
              name="alert"
              size={14}
              tone="bad"
              label={t('navigation.speed.tooFast')}
            />
          )}
          <Text variant="bodySmall" tone="neutral">
            {t('navigation.speed.unit')}
          </Text>
        </Row>
      </Column>
      {limit?.kind === 'posted' && <PostedLimit kmh={limit.kmh} />}
      {limit?.kind === 'general' && <GeneralLimits {...limit} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    borderWidth: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.sm + space.xs,
    paddingVertical: space.sm,
  },
  speed: { minWidth: 64 },
  centred: { alignItems: 'center' },
  shrinks: { flexShrink: 1 },
  sign: {
    width: 58,
    height: 58,
    borderRadius: 29,
    borderWidth: 5,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
