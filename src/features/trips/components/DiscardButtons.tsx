import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '../../../shared/components/Button';
import { Dialog } from '../../../shared/components/Dialog';
import { FailureNotice } from '../../../shared/components/FailureNotice';
import { Row } from '../../../shared/components/Layout';
import { Text } from '../../../shared/components/Text';
import { useWords } from '../../../shared/hooks/useWords';
import type { PlanEditor } from '../hooks/usePlanEditor';

/** Undoing the unsaved edits and deleting the plan, each after a question. */
export function DiscardButtons({
  editor: { saved, edited, undo, remove },
}: {
  editor: PlanEditor;
}) {
  const { t } = useWords();
  const navigation = useNavigation();
  const [asking, setAsking] = useState<'undo' | 'delete' | null>(null);

  function goAhead() {
    setAsking(null);
    if (asking === 'undo') {
      undo();
    } else {
      remove.mutate(undefined, { onSuccess: () => navigation.goBack() });
    }
  }

  return (
    <>
      <FailureNotice error={remove.error} />
      {(saved || edited) && (
        <Row wrap>
          {saved && edited && (
            <Button
              kind="secondary"
              fill
              icon="undo"
              label={t('trips.undo.button')}
              onPress={() => setAsking('undo')}
            />
          )}
          <Button
            kind="danger"
            fill
            icon="trash-can-outline"
            label={t('trips.delete.button')}
            onPress={() => setAsking('delete')}
          />
        </Row>
      )}
      {asking && (
        <Dialog
          title={t(`trips.${asking}.title`)}
          onDismiss={() => setAsking(null)}
          action={
            <Button
              kind="danger"
              label={
                asking === 'undo' ? t('common.discard') : t('common.delete')
              }
              onPress={goAhead}
            />
          }
        >
          <Text>{t(`trips.${asking}.text`)}</Text>
        </Dialog>
      )}
    </>
  );
}
