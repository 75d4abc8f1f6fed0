// Figures, times and failures in the driver's language.
import dayjs from 'dayjs';
import 'dayjs/locale/de';
import 'dayjs/locale/tr';
import utc from 'dayjs/plugin/utc';
import type { TFunction } from 'i18next';
import type { Country } from '@kervan/domain/countries';
import type { Refusal } from '@kervan/domain/refusal';
import { utcOffset } from '@kervan/domain/time/localTime';
import { DAY, MINUTE } from '@kervan/domain/time/units';

dayjs.extend(utc);

export function createFormat(t: TFunction, language: string) {
  /** On the country's clock, or else on the phone's. */
  function clock(at: number, country?: Country) {
    return (
      country ? dayjs.utc(at + utcOffset(country, at)) : dayjs(at)
    ).locale(language);
  }

  const time = (at: number, country?: Country) =>
    clock(at, country).format('HH:mm');
  const day = (at: number, country?: Country) =>
    clock(at, country).format(t('format.day'));
  const dayAndTime = (at: number, country?: Country) =>
    `${day(at, country)}, ${time(at, country)}`;

  /** "45 min", "2 h" or "2 h 10". */
  function duration(totalMinutes: number): string {
    const rounded = Math.round(totalMinutes);
    const hours = Math.floor(rounded / 60);
    const minutes = rounded % 60;
    if (hours === 0) {
      return t('format.minutes', { minutes });
    }
    return minutes === 0
      ? t('format.hours', { hours })
      : t('format.hoursAndMinutes', {
          hours,
          minutes: String(minutes).padStart(2, '0'),
        });
  }

  function age(at: number, now: number): string {
    const elapsed = now - at;
    if (elapsed < MINUTE) {
      return t('format.justNow');
    }
    return elapsed < DAY
      ? t('format.ago', { duration: duration(Math.floor(elapsed / MINUTE)) })
      : dayAndTime(at);
  }

  function number(value: number, mostDigits = 0): string {
    return value.toLocaleString(language, {
      maximumFractionDigits: mostDigits,
    });
  }

  function money(
    amount: number,
    { currency = 'EUR', digits = 2 } = {},
  ): string {
    return amount.toLocaleString(language, {
      style: 'currency',
      currency,
      minimumFractionDigits: digits,
      maximumFractionDigits: digits,
    });
  }

  function refusal({ reason, until }: Refusal, now: number): string {
    const end = until ?? now;
    return t(`refusal.${reason}`, {
      wait: duration(Math.max(1, Math.ceil((end - now) / MINUTE))),
      until: dayAndTime(end),
    });
  }

  return {
    time,
    day,
    dayAndTime,
    date: (at: number, country?: Country) =>
      clock(at, country).format(t('format.date')),
    /** 0 is Monday. */
    weekday: (weekday: number) =>
      clock(0)
        .day(weekday + 1)
        .format('ddd'),
    month: (at: number, country?: Country) => clock(at, country).format('MMMM'),
    duration,
    age,
    number,
    km: (km: number) => `${number(km)} km`,
    money,
    country: (country: Country) => t(`country.${country}`),
    refusal,
  };
}
export type Format = ReturnType<typeof createFormat>;
