import { openLink } from '../utils/openLink';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

/** A row that opens a web page. */
export function LinkRow({
  url,
  ...row
}: Pick<ListRowProps, 'title' | 'detail'> & { url: string }) {
  return (
    <ListRow
      {...row}
      role="link"
      end={<Icon name="open-in-new" />}
      onPress={() => openLink(url)}
    />
  );
}
