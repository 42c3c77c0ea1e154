/** Socket errors, and the SQLSTATE codes for a lost, refused, exhausted or shut-down server. */
const UNAVAILABLE_CODE =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|EHOSTUNREACH|08...|53300|57P0.)$/;

/** pg gives these errors no code. */
const UNAVAILABLE_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;

export function isDatabaseUnavailableError(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  if ('code' in error) return UNAVAILABLE_CODE.test(String(error.code));
  return UNAVAILABLE_MESSAGE.test(error.message);
}
