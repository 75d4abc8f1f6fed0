import { useState, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import type { Country } from '@kervan/domain/countries';
import { CountryOval } from '../../../shared/components/CountryOval';
import { Icon } from '../../../shared/components/Icon';
import { Row } from '../../../shared/components/Layout';
import { space, TOUCH_TARGET } from '../../../shared/constants/theme';
import { useWords } from '../../../shared/hooks/useWords';
import { PricedItem } from './PricedItem';

interface Props {
  /** Null for what belongs to no country. */
  country: Country | null;
  amount: string;
  missing: boolean;
  startsOpen?: boolean;
}

/** A country and one amount. It opens to its children. */
export function CountryRow({
  country,
  startsOpen = false,
  children,
  ...price
}: PropsWithChildren<Props>) {
  const { t, format } = useWords();
  const [open, setOpen] = useState(startsOpen);
  const name = country ? format.country(country) : t('costs.kind.extra');
  return (
    <>
      <TouchableRipple
        role="button"
        aria-label={`${name}, ${price.amount}`}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
      >
        <Row style={styles.row}>
          {country && <CountryOval country={country} />}
          <PricedItem name={name} {...price} variant="titleMedium" />
          <Icon name={open ? 'chevron-up' : 'chevron-down'} />
        </Row>
      </TouchableRipple>
      {open && children}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET + space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
});
