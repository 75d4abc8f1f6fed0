import { useState, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../constants/theme';
import { RowsCard } from './Card';
import { Icon } from './Icon';
import { Column } from './Layout';
import { ListRow, type ListRowProps } from './ListRow';

interface Props extends Pick<ListRowProps, 'title' | 'detail' | 'icon'> {
  /** The content is rows that run from edge to edge. */
  rows?: boolean;
  startsOpen?: boolean;
}

/** A card that opens on a tap. Its content is not rendered until then. */
export function Fold({
  rows,
  startsOpen = false,
  children,
  ...heading
}: PropsWithChildren<Props>) {
  const [open, setOpen] = useState(startsOpen);
  const content = rows ? (
    children
  ) : (
    <Column style={styles.content}>{children}</Column>
  );
  return (
    <RowsCard>
      <ListRow
        {...heading}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        end={<Icon name={open ? 'chevron-up' : 'chevron-down'} />}
      />
      {open && content}
    </RowsCard>
  );
}

const styles = StyleSheet.create({ content: { padding: space.md } });
