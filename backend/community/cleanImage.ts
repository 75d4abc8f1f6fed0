// The phone's picker drops a photo's location when it re-encodes it, but it
// hands over the original when that fails, and a client can send any bytes.
import { logger } from 'firebase-functions';
import {
  isSmallEnough,
  MAX_IMAGE_SIDE,
} from '@kervan/domain/community/message';
import { Refused } from '@kervan/domain/refusal';

/** A small file can unpack into more pixels than the function has memory for. */
const MOST_PIXELS = 2048 * 2048;
const PICKER_FORMATS = [
  'VipsForeignLoadJpegBuffer',
  'VipsForeignLoadPngBuffer',
  'VipsForeignLoadNsgifBuffer',
  'VipsForeignLoadWebpBuffer',
];

async function redraw(file: Buffer): Promise<Buffer> {
  // Loaded on first use, so that no other function starts slower for it.
  const { default: sharp } = await import('sharp');
  sharp.block({ operation: ['VipsForeignLoad'] });
  sharp.unblock({ operation: PICKER_FORMATS });
  return sharp(file, { limitInputPixels: MOST_PIXELS })
    .rotate()
    .resize(MAX_IMAGE_SIDE, MAX_IMAGE_SIDE, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({ background: 'white' })
    .jpeg({ quality: 70 })
    .toBuffer();
}

/** The image's pixels alone, upright, as a JPEG. Both are base64. */
export async function cleanImage(image: string): Promise<string> {
  const file = await redraw(Buffer.from(image, 'base64')).catch(
    (error: unknown) => {
      logger.warn(`An image could not be read. ${error}`);
      throw new Refused('imageUnreadable');
    },
  );
  const jpeg = file.toString('base64');
  if (!isSmallEnough(jpeg)) {
    throw new Refused('imageTooLarge');
  }
  return jpeg;
}
