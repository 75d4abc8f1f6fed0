/** For a failure that the driver can do nothing about: `.catch(logFailure('…'))`. */
export function logFailure(what: string) {
  return (error: unknown): void => console.warn(`${what} failed:`, error);
}
