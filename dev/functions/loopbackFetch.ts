/** Keeps development away from the real cameras in the catalogue. */
export async function loopbackFetch(
  url: string,
  options?: RequestInit,
): Promise<Response> {
  if (new URL(url).hostname !== '127.0.0.1') {
    throw new Error(`Development reaches loopback only, not ${url}`);
  }
  return fetch(url, options);
}
