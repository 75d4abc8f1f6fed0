/** For a failure that the driver can do nothing about: `.catch(logFailure('…'))`. */
export function logFailure(what: string) {
  // Not the whole error: a failed request carries the driver's token and position.
  return (error: unknown): void =>
    console.warn(
      `${what} failed:`,
      error instanceof Error ? error.stack : error,
    );
}
