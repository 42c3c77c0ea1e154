/** Socket errors, and the SQLSTATE codes for a lost, refused, exhausted or shut-down server, or a timeout. */
const UNAVAILABLE_CODE =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|EHOSTUNREACH|08...|25P03|53300|55P03|57P0.)$/;

/** pg gives these errors no code. */
const UNAVAILABLE_MESSAGE =
  /^(Connection terminated|Query read timeout|timeout exceeded when trying to connect|Client has encountered a connection error)/;

export function isDatabaseUnavailableError(error: unknown): boolean {
  if (!Error.isError(error)) return false;
  if ('syscall' in error && error.syscall === 'connect') return true;
  if ('code' in error) return UNAVAILABLE_CODE.test(String(error.code));
  return UNAVAILABLE_MESSAGE.test(error.message);
}
