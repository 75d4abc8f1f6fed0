import { Image, StyleSheet } from 'react-native';
import type { ChannelId } from '@kervan/domain/community/channel';
import { MAX_POST_LENGTH } from '@kervan/domain/community/post';
import { FailureNotice } from '../../../../shared/components/FailureNotice';
import { IconButton } from '../../../../shared/components/IconButton';
import { Row } from '../../../../shared/components/Layout';
import { MessageInput } from '../../../../shared/components/MessageInput';
import { Text } from '../../../../shared/components/Text';
import {
  corner,
  space,
  TOUCH_TARGET,
} from '../../../../shared/constants/theme';
import { useWords } from '../../../../shared/hooks/useWords';
import { useComposer } from '../../hooks/useComposer';
import { imageSource } from './Photo';

function Attachment({ image, onRemove }: { image: string; onRemove(): void }) {
  const { t } = useWords();
  return (
    <Row>
      <Image source={imageSource(image)} style={styles.thumbnail} />
      <Text variant="bodySmall" tone="neutral" fill>
        {t('community.image.attached')}
      </Text>
      <IconButton
        icon="close"
        label={t('community.image.remove')}
        onPress={onRemove}
      />
    </Row>
  );
}

export function Composer({ channelId }: { channelId: ChannelId }) {
  const { t, format } = useWords();
  const composer = useComposer(channelId);
  const { image, pickImage, send, charactersOver } = composer;

  return (
    <>
      <FailureNotice error={composer.error} />
      {image !== null && (
        <Attachment image={image} onRemove={composer.removeImage} />
      )}
      {charactersOver > 0 && (
        <Text variant="bodySmall" tone="bad" aria-live="polite">
          {t('community.tooLong', {
            most: format.number(MAX_POST_LENGTH),
            over: format.number(charactersOver),
          })}
        </Text>
      )}
      <Row gap="xs" style={styles.row}>
        <IconButton
          icon="image-plus"
          label={t('community.image.attach')}
          disabled={!pickImage}
          onPress={() => pickImage?.()}
        />
        <MessageInput
          label={t('community.message')}
          value={composer.text}
          onChangeText={composer.setText}
        />
        <IconButton
          filled
          tone="accent"
          icon="send"
          label={t('community.send')}
          disabled={!send}
          onPress={() => send?.()}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end', marginHorizontal: -space.sm },
  thumbnail: { width: 64, height: TOUCH_TARGET, borderRadius: corner.sm },
});
