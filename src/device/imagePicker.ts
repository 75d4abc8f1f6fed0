import { launchImageLibrary } from 'react-native-image-picker';
import { MAX_IMAGE_SIDE } from '@kervan/domain/community/message';
import type { ImagePickerService } from '../shared/types/services';

export const imagePicker: ImagePickerService = {
  async pick() {
    const { didCancel, assets, errorCode, errorMessage } =
      await launchImageLibrary({
        mediaType: 'photo',
        maxWidth: MAX_IMAGE_SIDE,
        maxHeight: MAX_IMAGE_SIDE,
        // Below 1, even a small photo is re-encoded, which drops its location.
        quality: 0.6,
        assetRepresentationMode: 'compatible',
        includeBase64: true,
      });
    if (didCancel) {
      return null;
    }
    const image = assets?.[0]?.base64;
    if (!image) {
      throw new Error(`The picker gave no image: ${errorMessage ?? errorCode}`);
    }
    return image;
  },
};
