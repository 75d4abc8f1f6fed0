import { Screen } from '../../../shared/components/Screen';
import { useWords } from '../../../shared/hooks/useWords';
import type { ScreenProps } from '../../../shared/types/navigation';
import { Composer } from '../components/chat/Composer';
import { MessageList } from '../components/chat/MessageList';
import { WhenMayPost } from '../components/WhenMayPost';
import { useChannels } from '../hooks/useChannels';

export function ChannelScreen({ route }: ScreenProps<'Channel'>) {
  const { t } = useWords();
  const { channelId } = route.params;
  const channel = useChannels().find(({ id }) => id === channelId);
  return (
    <Screen
      key={channelId}
      title={channel?.title ?? t('community.chat')}
      subtitle={channel?.about}
      scroll={false}
      footer={
        <WhenMayPost>
          <Composer channelId={channelId} />
        </WhenMayPost>
      }
    >
      <MessageList channelId={channelId} />
    </Screen>
  );
}
