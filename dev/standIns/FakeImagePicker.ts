import type { ImagePickerService } from '../../src/shared/types/services';

export class FakeImagePicker implements ImagePickerService {
  /** What the driver will choose, as base64. With null, they cancel. */
  choice: string | null = null;

  async pick() {
    return this.choice;
  }
}
