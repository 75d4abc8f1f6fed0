import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Country } from '@kervan/domain/countries';
import {
  instantOf,
  localTime,
  type WallClock,
} from '@kervan/domain/time/localTime';
import { useWords } from '../hooks/useWords';
import type { IconName } from '../types/icon';
import { DayPicker, TimePicker } from './DateTimePickers';
import { FieldButton, FieldError } from './FieldButton';
import { Column, Row } from './Layout';

interface Props {
  label: string;
  icon: IconName;
  at: number;
  /** Whose clocks it is read on. */
  country: Country;
  /** No day before this one can be picked. */
  earliest: number;
  onChange(at: number): void;
  /** Shown while nothing is chosen. `at` is then only where the calendar opens. */
  invitation?: string;
  /** A button between the day and the time. */
  action?: ReactNode;
  error?: string;
}

/** A row for a `RowsCard` with a day and a time, each of which opens its picker. */
export function DateTimeField({
  label,
  icon,
  at,
  country,
  earliest,
  onChange,
  invitation,
  action,
  error,
}: Props) {
  const { t, format } = useWords();
  const [picking, setPicking] = useState<'day' | 'time' | null>(null);
  const picker = {
    label,
    clock: localTime(country, at),
    onDismiss: () => setPicking(null),
    onPick(clock: WallClock) {
      setPicking(null);
      onChange(instantOf(country, clock));
    },
  };

  return (
    <View>
      <Row gap="none">
        <Column fill>
          <FieldButton
            icon={icon}
            label={label}
            value={invitation ?? format.day(at, country)}
            empty={invitation !== undefined}
            onPress={() => setPicking('day')}
          />
        </Column>
        {action}
        {invitation === undefined && (
          <FieldButton
            label={t('common.time')}
            value={format.time(at, country)}
            onPress={() => setPicking('time')}
          />
        )}
      </Row>
      {error ? <FieldError text={error} /> : null}
      {picking === 'day' && (
        <DayPicker {...picker} earliest={localTime(country, earliest)} />
      )}
      {picking === 'time' && <TimePicker {...picker} />}
    </View>
  );
}
