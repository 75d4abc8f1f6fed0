import { useWords } from '../../../shared/hooks/useWords';
import type { ScreenProps } from '../../../shared/types/navigation';
import { showToast } from '../../../store/toast';
import { TipForm } from '../../community/components/tips/TipForm';
import { useDecision } from '../hooks/useQueue';

export function PromoteReportScreen({
  navigation,
  route,
}: ScreenProps<'PromoteReport'>) {
  const { t } = useWords();
  const promoting = useDecision();
  const report = {
    targetType: 'report',
    targetId: route.params.reportId,
  } as const;

  function onSuccess() {
    showToast(t('moderation.promoted'));
    navigation.goBack();
  }

  return (
    <TipForm
      title={t('moderation.promote')}
      hint={t('moderation.promoteHint')}
      start={route.params.tip}
      sending={promoting}
      onSubmit={tip =>
        promoting.mutate({ ...report, action: 'promote', tip }, { onSuccess })
      }
    />
  );
}
