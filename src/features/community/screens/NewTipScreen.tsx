import { useWords } from '../../../shared/hooks/useWords';
import type { ScreenProps } from '../../../shared/types/navigation';
import { setTipDraft, useDrafts } from '../../../store/drafts';
import { showToast } from '../../../store/toast';
import { TipForm } from '../components/tips/TipForm';
import { usePostTip } from '../hooks/useTips';

export function NewTipScreen({ navigation }: ScreenProps<'NewTip'>) {
  const { t } = useWords();
  const posting = usePostTip();

  function onSuccess() {
    showToast(t('community.tips.thanks'));
    navigation.goBack();
  }

  return (
    <TipForm
      title={t('community.tips.new')}
      hint={t('community.tips.hint')}
      start={useDrafts.getState().tip}
      sending={posting}
      onChange={setTipDraft}
      onSubmit={tip => posting.mutate(tip, { onSuccess })}
    />
  );
}
