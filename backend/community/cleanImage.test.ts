import sharp from 'sharp';
import { cleanImage } from './cleanImage';

const picture = (width: number, height: number) =>
  sharp({ create: { width, height, channels: 3, background: 'grey' } });

async function cleaned(file: Buffer) {
  const jpeg = await cleanImage(file.toString('base64'));
  return sharp(Buffer.from(jpeg, 'base64')).metadata();
}

test.each(['jpeg', 'png', 'webp'] as const)(
  'a %s file loses its location',
  async format => {
    const photo = await picture(40, 30)
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '41/1 43/1 0/1' } })
      .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">41.717 N</x:xmpmeta>')
      .toFormat(format)
      .toBuffer();
    expect(await sharp(photo).metadata()).toHaveProperty('exif');

    const image = await cleaned(photo);

    expect(image).not.toHaveProperty('exif');
    expect(image).not.toHaveProperty('xmp');
  },
);

test('a photo taken upright stays upright without its orientation tag', async () => {
  const photo = picture(40, 30).withMetadata({ orientation: 6 }).jpeg();

  expect(await cleaned(await photo.toBuffer())).toMatchObject({
    width: 30,
    height: 40,
  });
});

test('an image that the picker left large is downsized', async () => {
  expect(
    await cleaned(await picture(2048, 1000).gif().toBuffer()),
  ).toMatchObject({ width: 1024, height: 500 });
});

test.each([
  ['text', async () => Buffer.from('Not an image')],
  [
    'a vector drawing',
    async () =>
      Buffer.from(
        '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
      ),
  ],
  [
    'a small file of 9 million pixels',
    () => picture(3000, 3000).jpeg().toBuffer(),
  ],
])('%s is refused', async (_kind, file) => {
  await expect(cleaned(await file())).rejects.toMatchObject({
    refusal: { reason: 'imageUnreadable' },
  });
});
