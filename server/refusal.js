/** An error whose message is meant for the caller, with its HTTP status. */
export class Refusal extends Error {
  constructor(statusCode, message, {field} = {}) {
    super(message);
    this.statusCode = statusCode;
    this.field = field;
  }
}
