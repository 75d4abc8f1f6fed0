import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import { useForm } from 'react-hook-form';
import type { ActionSheetRef } from 'react-native-actions-sheet';
import type { Gate } from '@kervan/domain/gates/gate';
import { isRemote, reportFormSchema } from '@kervan/domain/waits/report';
import { Button } from '../../../../shared/components/Button';
import { FailureNotice } from '../../../../shared/components/FailureNotice';
import { Sheet } from '../../../../shared/components/Sheet';
import { Text } from '../../../../shared/components/Text';
import type { useLocate } from '../../../../shared/hooks/useLocate';
import { useWords } from '../../../../shared/hooks/useWords';
import { showToast } from '../../../../store/toast';
import { useSignInFirst } from '../../../account/hooks/useSignInFirst';
import { useSendReport } from '../../hooks/useSendReport';
import { useTraveller } from '../../hooks/useTraveller';
import { ReportFields } from './ReportFields';

function whereabouts(
  { isPending, data }: ReturnType<typeof useLocate>,
  gate: Gate,
) {
  if (isPending) {
    return 'locating';
  }
  if (!data) {
    return 'unknown';
  }
  return isRemote(data, gate) ? 'far' : 'near';
}

/** "Report wait", with its sheet. The form lives here, so closing the sheet loses nothing. */
export function ReportButton({ gate }: { gate: Gate }) {
  const { t } = useWords();
  const sheet = useRef<ActionSheetRef>(null);
  const signInFirst = useSignInFirst();
  const { direction, lane } = useTraveller();
  const { begin, locating, sending } = useSendReport(gate.id);
  const { control, handleSubmit, reset, setValue } = useForm({
    resolver: zodResolver(reportFormSchema),
    defaultValues: {
      direction,
      lane,
      stillWaiting: false,
      minutes: '',
      lanesOpen: '',
      note: '',
    },
  });

  function open() {
    setValue('direction', direction);
    setValue('lane', gate.vehicleClasses.includes(lane) ? lane : 'car');
    begin();
    sheet.current?.show();
  }

  const submit = handleSubmit(content =>
    sending.mutate(content, {
      onSuccess() {
        sheet.current?.hide();
        reset();
        showToast(t('borders.report.thanks'));
      },
    }),
  );

  return (
    <>
      <Button
        fill
        label={t('borders.report.open')}
        onPress={() => signInFirst(open)}
      />
      <Sheet
        ref={sheet}
        title={t('borders.report.title', { gate: gate.name })}
        footer={
          <>
            <FailureNotice error={sending.error} />
            <Button
              label={t('borders.report.send')}
              busy={sending.isPending}
              onPress={submit}
            />
          </>
        }
      >
        <Text variant="bodySmall" tone="neutral">
          {t(`borders.report.position.${whereabouts(locating, gate)}`)}
        </Text>
        <ReportFields gate={gate} control={control} />
      </Sheet>
    </>
  );
}
