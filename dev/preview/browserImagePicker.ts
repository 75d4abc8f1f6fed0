import { MAX_IMAGE_SIDE } from '@kervan/domain/community/message';
import type { ImagePickerService } from '../../src/shared/types/services';

function chooseFile(): Promise<File | undefined> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/*';
  return new Promise(resolve => {
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
}

/** Downsizes a file from the computer, as the phone's picker does a photo. */
export const browserImagePicker: ImagePickerService = {
  async pick() {
    const file = await chooseFile();
    if (!file) {
      return null;
    }
    const picture = await createImageBitmap(file);
    const scale = Math.min(
      1,
      MAX_IMAGE_SIDE / Math.max(picture.width, picture.height),
    );
    const canvas = document.createElement('canvas');
    canvas.width = picture.width * scale;
    canvas.height = picture.height * scale;
    canvas
      .getContext('2d')
      ?.drawImage(picture, 0, 0, canvas.width, canvas.height);
    return canvas.toDataURL('image/jpeg', 0.6).replace(/^.*,/, '');
  },
};
