import { IconButton } from '../../../shared/components/IconButton';
import { useWords } from '../../../shared/hooks/useWords';
import { updateSession } from '../../../store/drive';
import { useVoice } from '../hooks/useVoice';

export function MuteButton({ muted }: { muted: boolean }) {
  const { t } = useWords();
  const { hush } = useVoice();
  return (
    <IconButton
      filled
      icon={muted ? 'volume-off' : 'volume-high'}
      tone={muted ? 'warn' : 'neutral'}
      label={muted ? t('navigation.unmute') : t('navigation.mute')}
      onPress={() => {
        hush();
        updateSession({ muted: !muted });
      }}
    />
  );
}
