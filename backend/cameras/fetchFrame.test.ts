import { standInListings } from '../../dev/cameras/standInCameras';
import { fetchFrame } from './fetchFrame';

const listings = standInListings('http://127.0.0.1');
const still = listings.find(({ stillUrl }) => stillUrl)!;
const stream = listings.find(({ streamUrl }) => streamUrl)!;

const answering = (body: string) => jest.fn(async () => new Response(body));

test('a web page in place of a still or a playlist is no frame', async () => {
  const fetch = answering('<h1>Checking your browser</h1>');

  await expect(fetchFrame(fetch, still)).rejects.toThrow('not a picture');
  await expect(fetchFrame(fetch, stream)).rejects.toThrow('not a playlist');
});

test('a playlist is not followed to another server', async () => {
  const fetch = answering('#EXTM3U\n#EXTINF:5,\nhttps://other.invalid/1.ts\n');

  await expect(fetchFrame(fetch, stream)).rejects.toThrow('another server');
  expect(fetch).toHaveBeenCalledTimes(1);
});
