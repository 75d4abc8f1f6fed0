import { useState, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import type { CostKind, CostLine } from '@kervan/domain/costs/line';
import { Icon } from '../../../shared/components/Icon';
import { Column, Row } from '../../../shared/components/Layout';
import { Text } from '../../../shared/components/Text';
import {
  corner,
  space,
  TOUCH_TARGET,
  useAppTheme,
} from '../../../shared/constants/theme';
import { useWords, type Words } from '../../../shared/hooks/useWords';
import type { IconName } from '../../../shared/types/icon';
import { groundsWords } from '../utils/evidenceWords';
import { arithmeticWords, lineAmount, lineTitle } from '../utils/lineWords';
import { PricedItem } from './PricedItem';

const ICONS: Record<CostKind, IconName> = {
  fuel: 'gas-station-outline',
  vignette: 'ticket-confirmation-outline',
  toll: 'highway',
  night: 'bed-outline',
  extra: 'tag-outline',
};

interface Props {
  line: CostLine;
  /** False on a trip with only one way. */
  withWay: boolean;
}

function remarksOn({ line, withWay }: Props, { t }: Words): string[] {
  const year = line.evidence?.earlierYear ?? null;
  return [
    withWay && t(`costs.way.${line.way}`),
    year !== null && t('costs.earlierYear', { year }),
  ].filter(remark => remark !== false);
}

function Workings({ line, children }: PropsWithChildren<{ line: CostLine }>) {
  const words = useWords();
  const { colors } = useAppTheme();
  return (
    <Column style={[styles.workings, { backgroundColor: colors.background }]}>
      {arithmeticWords(line, words).map(step => (
        <Text key={step}>{step}</Text>
      ))}
      <Text variant="bodySmall" tone="neutral">
        {groundsWords(line, words).join('\n')}
      </Text>
      {children}
    </Column>
  );
}

/** One cost line. It opens to its arithmetic and its source, then its children. */
export function LineRow({ children, ...props }: PropsWithChildren<Props>) {
  const words = useWords();
  const [open, setOpen] = useState(false);
  const { line } = props;
  const name = lineTitle(line, words);
  const amount = lineAmount(line, words);
  const remarks = remarksOn(props, words);
  return (
    <>
      <TouchableRipple
        role="button"
        aria-label={[name, amount, ...remarks].join(', ')}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
      >
        <Row style={styles.row}>
          <Column style={styles.icon}>
            <Icon name={ICONS[line.kind]} />
          </Column>
          <Column gap="none" fill>
            <PricedItem
              name={name}
              amount={amount}
              missing={line.eur === null}
            />
            {remarks.length > 0 && (
              <Text variant="bodySmall" tone="neutral">
                {remarks.join(' · ')}
              </Text>
            )}
          </Column>
          <Icon name={open ? 'menu-up' : 'menu-down'} />
        </Row>
      </TouchableRipple>
      {open && <Workings line={line}>{children}</Workings>}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  /** As wide as the country's oval above it. */
  icon: { width: 38, alignItems: 'center' },
  workings: {
    marginHorizontal: space.md,
    marginBottom: space.sm,
    padding: space.sm + space.xs,
    borderRadius: corner.md,
  },
});
