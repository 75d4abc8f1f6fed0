import type { Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import type { z } from 'zod';
import { directionSchema, type Gate } from '@kervan/domain/gates/gate';
import {
  MAX_LANES_OPEN,
  MAX_NOTE_LENGTH,
  MAX_REPORT_MINUTES,
  type reportFormSchema,
} from '@kervan/domain/waits/report';
import { FormChoice } from '../../../../shared/components/Choice';
import { Column, Row } from '../../../../shared/components/Layout';
import { FormField } from '../../../../shared/components/TextField';
import { VEHICLE_ICONS } from '../../../../shared/constants/vehicleIcons';
import { useWords } from '../../../../shared/hooks/useWords';

const QUICK_MINUTES = [15, 30, 60, 120, 180];

interface Props {
  gate: Gate;
  control: Control<
    z.input<typeof reportFormSchema>,
    unknown,
    z.output<typeof reportFormSchema>
  >;
}

export function ReportFields({ gate, control }: Props) {
  const { t, format } = useWords();
  return (
    <>
      <FormChoice
        control={control}
        name="direction"
        label={t('borders.direction')}
        options={directionSchema.options.map(value => ({
          value,
          label: t(`borders.${value}`),
        }))}
      />
      <FormChoice
        control={control}
        name="lane"
        label={t('borders.yourVehicle')}
        options={gate.vehicleClasses.map(value => ({
          value,
          label: t(`vehicleClass.${value}`),
          icon: VEHICLE_ICONS[value],
        }))}
      />
      <FormChoice
        control={control}
        name="stillWaiting"
        label={t('borders.report.progress')}
        options={[
          { value: false, label: t('borders.report.crossed') },
          { value: true, label: t('borders.report.stillWaiting') },
        ]}
      />
      <FormChoice
        control={control}
        name="minutes"
        label={t('borders.report.quickMinutes')}
        options={QUICK_MINUTES.map(minutes => ({
          value: String(minutes),
          label: format.duration(minutes),
        }))}
      />
      <Row style={styles.numbers}>
        <Column fill>
          <FormField
            control={control}
            name="minutes"
            label={t('borders.report.minutes')}
            whenInvalid={t('borders.report.minutesInvalid', {
              most: MAX_REPORT_MINUTES,
            })}
            inputMode="numeric"
          />
        </Column>
        <Column fill>
          <FormField
            control={control}
            name="lanesOpen"
            label={t('borders.report.lanesOpen')}
            placeholder={t('borders.report.optional')}
            whenInvalid={t('borders.report.lanesOpenInvalid', {
              most: MAX_LANES_OPEN,
            })}
            inputMode="numeric"
          />
        </Column>
      </Row>
      <FormField
        control={control}
        name="note"
        label={t('borders.report.note')}
        placeholder={t('borders.report.optional')}
        whenInvalid={t('borders.report.noteInvalid', { most: MAX_NOTE_LENGTH })}
        multiline
      />
    </>
  );
}

const styles = StyleSheet.create({ numbers: { alignItems: 'flex-start' } });
