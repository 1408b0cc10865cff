/** A file that cannot be read as a statement. `reason` and `params` select the user's message. */
export class StatementError extends Error {
  constructor(key, message, { params = {}, cause } = {}) {
    super(message, { cause });
    this.name = 'StatementError';
    this.reason = `imports.${key}`;
    this.params = params;
  }
}
