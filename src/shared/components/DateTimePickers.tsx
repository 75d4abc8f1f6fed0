// The pickers know only the phone's time zone, so they are given wall clocks.
import { useState } from 'react';
import {
  DatePickerModal,
  de,
  enGB,
  registerTranslation,
  TimePickerModal,
  tr,
} from 'react-native-paper-dates';
import type { WallClock } from '@kervan/domain/time/localTime';
import { useLanguage } from '../hooks/useLanguage';
import { useWords } from '../hooks/useWords';

/** Plain "en" would have a date typed with its month first. */
const LOCALES = { tr: 'tr', en: 'en-GB', de: 'de' };
const YEARS_OFFERED = 2;

registerTranslation(LOCALES.tr, tr);
registerTranslation(LOCALES.en, enGB);
registerTranslation(LOCALES.de, {
  ...de,
  close: 'Schließen',
  previous: 'Voriger Monat',
  next: 'Nächster Monat',
});

interface Props {
  label: string;
  clock: WallClock;
  onPick(clock: WallClock): void;
  onDismiss(): void;
}

const dayOf = ({ year, month, day }: WallClock) =>
  new Date(year, month - 1, day);

export function DayPicker({
  label,
  clock,
  earliest,
  onPick,
  onDismiss,
}: Props & { earliest: WallClock }) {
  const { t } = useWords();
  // Given a new Date, the picker would forget the day that was just tapped.
  const [opensOn] = useState(() => dayOf(clock));
  // Otherwise "Done" after a half-typed date would confirm the old one.
  const [picked, setPicked] = useState(false);
  return (
    <DatePickerModal
      visible
      mode="single"
      locale={LOCALES[useLanguage()]}
      startWeekOnMonday
      label={label}
      saveLabel={t('common.done')}
      saveLabelDisabled={!picked}
      date={opensOn}
      onChange={() => setPicked(true)}
      validRange={{ startDate: dayOf(earliest) }}
      startYear={Math.min(clock.year, earliest.year)}
      endYear={Math.max(clock.year, earliest.year + YEARS_OFFERED)}
      onDismiss={onDismiss}
      onConfirm={({ date = opensOn }) =>
        onPick({
          ...clock,
          year: date.getFullYear(),
          month: date.getMonth() + 1,
          day: date.getDate(),
        })
      }
    />
  );
}

export function TimePicker({ label, clock, onPick, onDismiss }: Props) {
  const { t } = useWords();
  return (
    <TimePickerModal
      visible
      use24HourClock
      locale={LOCALES[useLanguage()]}
      label={label}
      cancelLabel={t('common.cancel')}
      confirmLabel={t('common.done')}
      hours={clock.hour}
      minutes={clock.minute}
      onDismiss={onDismiss}
      onConfirm={({ hours, minutes }) =>
        onPick({ ...clock, hour: hours, minute: minutes })
      }
    />
  );
}
