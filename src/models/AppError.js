/**
 * An expected failure. `message` is for programmers; screens map `code` and `details` to the
 * user's words.
 */
export class AppError extends Error {
  constructor(code, message, { details = {}, cause } = {}) {
    super(message, { cause });
    this.name = 'AppError';
    this.code = code;
    this.details = details;
  }
}
