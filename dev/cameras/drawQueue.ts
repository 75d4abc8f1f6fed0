// Draws a border queue from above, as the stand-in camera's picture.
import { range } from 'd3-array';
import { randomLcg } from 'd3-random';
import { PNG } from 'pngjs';

const WIDTH = 640;
const HEIGHT = 360;
const LANE_TOPS = range(60, 300, 48);
const BOOTHS_X = 520;

const VERGE = 0x5d7052;
const ASPHALT = 0x45484f;
const MARKING = 0xd8d8d0;
const CANOPY = 0xc3c9d1;
const GLASS = 0x1d2733;
const PAINTS = [0xf1f1ee, 0xaab0b8, 0x24262b, 0x9f2b2b, 0x2f5590, 0xc9b78d];

type Box = [x: number, y: number, width: number, height: number];

function fill({ data }: PNG, colour: number, [x, y, width, height]: Box) {
  const pixel = Buffer.alloc(4, 0xff);
  pixel.writeUIntBE(colour, 0, 3);
  for (const row of range(y, y + height)) {
    data.fill(pixel, 4 * (row * WIDTH + x), 4 * (row * WIDTH + x + width));
  }
}

function drawLane(picture: PNG, top: number, random: () => number) {
  for (const x of range(0, WIDTH, 40)) {
    fill(picture, MARKING, [x, top, 20, 2]);
  }
  for (const place of range(2 + random() * 6)) {
    const x = BOOTHS_X - 60 * (place + 1) + Math.floor(random() * 8);
    const y = top + 11 + Math.floor(random() * 6);
    const paint = PAINTS[Math.floor(random() * PAINTS.length)] ?? MARKING;
    fill(picture, paint, [x, y, 48, 22]);
    fill(picture, GLASS, [x + 30, y + 2, 7, 18]);
    fill(picture, GLASS, [x + 6, y + 3, 4, 16]);
  }
}

/** A PNG file. The same seed gives the same bytes. */
export function drawQueue(seed: number): Buffer {
  const picture = new PNG({ width: WIDTH, height: HEIGHT });
  const random = randomLcg(seed);
  fill(picture, VERGE, [0, 0, WIDTH, HEIGHT]);
  fill(picture, ASPHALT, [0, 54, WIDTH, 252]);
  LANE_TOPS.forEach(top => drawLane(picture, top, random));
  fill(picture, CANOPY, [BOOTHS_X, 40, 64, 280]);
  // Trying every row filter, the default, takes far longer than the drawing.
  return PNG.sync.write(picture, { filterType: 2 });
}
