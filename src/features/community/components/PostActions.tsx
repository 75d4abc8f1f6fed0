import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { Tip } from '@kervan/domain/community/tip';
import { Button } from '../../../shared/components/Button';
import { Dialog } from '../../../shared/components/Dialog';
import { IconButton } from '../../../shared/components/IconButton';
import { Text } from '../../../shared/components/Text';
import { useWords } from '../../../shared/hooks/useWords';
import { useSignInFirst } from '../../account/hooks/useSignInFirst';
import { useBlock } from '../hooks/useBlocks';

interface Props {
  targetType: 'message' | 'tip';
  post: Pick<Tip, 'id' | 'userId' | 'authorName'>;
}

/** Flag and block, for another driver's message or tip. */
export function PostActions({ targetType, post }: Props) {
  const { t } = useWords();
  const navigation = useNavigation();
  const signInFirst = useSignInFirst();
  const blocking = useBlock();
  const [open, setOpen] = useState(false);
  const { id: targetId, userId: blockedId } = post;
  const name = post.authorName ?? t('community.tips.fromReport');

  function choose(action: () => void) {
    setOpen(false);
    signInFirst(action);
  }

  return (
    <>
      <IconButton
        icon="dots-vertical"
        label={t('community.actions', { name })}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Dialog title={name} onDismiss={() => setOpen(false)}>
          <Button
            kind="secondary"
            icon="flag-outline"
            label={t(`moderation.flag.title.${targetType}`)}
            onPress={() =>
              choose(() =>
                navigation.navigate('Flag', { targetType, targetId }),
              )
            }
          />
          {blockedId !== null && (
            <>
              <Button
                kind="danger"
                icon="account-cancel-outline"
                label={t('community.blocked.block')}
                onPress={() =>
                  choose(() => blocking.mutate({ blockedId, name }))
                }
              />
              <Text tone="neutral">{t('community.blocked.explained')}</Text>
            </>
          )}
        </Dialog>
      )}
    </>
  );
}
