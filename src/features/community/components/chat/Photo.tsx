import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { Dialog } from '../../../../shared/components/Dialog';
import { FailureNotice } from '../../../../shared/components/FailureNotice';
import { Loading } from '../../../../shared/components/Loading';
import { corner, space } from '../../../../shared/constants/theme';
import { useWords } from '../../../../shared/hooks/useWords';
import { useMessageImage } from '../../hooks/useMessages';

/** Decoders go by an image's bytes, so this also shows a PNG that is yet to be sent. */
export function imageSource(image: string) {
  return { uri: `data:image/jpeg;base64,${image}` };
}

/** An image given as base64, cropped to fit. A tap shows all of it. */
export function Photo({ image }: { image: string }) {
  const { t } = useWords();
  const [open, setOpen] = useState(false);
  const source = imageSource(image);
  return (
    <>
      <TouchableRipple
        borderless
        role="button"
        aria-label={t('community.image.enlarge')}
        onPress={() => setOpen(true)}
        style={styles.frame}
      >
        <Image source={source} style={StyleSheet.absoluteFill} />
      </TouchableRipple>
      {open && (
        <Dialog
          title={t('community.image.title')}
          onDismiss={() => setOpen(false)}
        >
          <Image source={source} resizeMode="contain" style={styles.whole} />
        </Dialog>
      )}
    </>
  );
}

/** A published message's image, which is fetched when this is first drawn. */
export function MessagePhoto({ messageId }: { messageId: string }) {
  const { data, error, refetch } = useMessageImage(messageId);
  if (data) {
    return <Photo image={data} />;
  }
  if (error) {
    return <FailureNotice error={error} onRetry={refetch} />;
  }
  return (
    <View style={styles.frame}>
      <Loading />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: 232,
    height: 160,
    justifyContent: 'center',
    borderRadius: corner.md,
  },
  whole: { aspectRatio: 1, marginHorizontal: -space.lg },
});
