import { useState } from 'react';
import { MAX_EXTRAS, type Extra } from '@kervan/domain/costs/budget';
import { IconButton } from '../../../../shared/components/IconButton';
import { Column, Row } from '../../../../shared/components/Layout';
import { ListRow } from '../../../../shared/components/ListRow';
import { useWords } from '../../../../shared/hooks/useWords';
import { ExtraDialog } from './ExtraDialog';

interface Props {
  extras: Extra[];
  onChange(extras: Extra[]): void;
}

export function Extras({ extras, onChange }: Props) {
  const { t, format } = useWords();
  const [openIndex, setOpenIndex] = useState<number | null>(null);

  function replace(index: number, ...replacements: Extra[]) {
    setOpenIndex(null);
    onChange([
      ...extras.slice(0, index),
      ...replacements,
      ...extras.slice(index + 1),
    ]);
  }

  return (
    <>
      {extras.map(({ label, eur }, index) => (
        <Row key={index} gap="none">
          <Column fill>
            <ListRow
              icon="receipt-text-outline"
              title={label}
              detail={format.money(eur)}
              end={false}
              onPress={() => setOpenIndex(index)}
            />
          </Column>
          <IconButton
            icon="close"
            label={t('trips.remove', { name: label })}
            onPress={() => replace(index)}
          />
        </Row>
      ))}
      {extras.length < MAX_EXTRAS ? (
        <ListRow
          icon="plus"
          tone="accent"
          title={t('trips.extra.add')}
          end={false}
          onPress={() => setOpenIndex(extras.length)}
        />
      ) : (
        <ListRow
          icon="information-outline"
          tone="neutral"
          title={t('trips.extra.tooMany', { most: MAX_EXTRAS })}
        />
      )}
      {openIndex !== null && (
        <ExtraDialog
          extra={extras[openIndex]}
          onDone={extra => replace(openIndex, extra)}
          onDismiss={() => setOpenIndex(null)}
        />
      )}
    </>
  );
}
