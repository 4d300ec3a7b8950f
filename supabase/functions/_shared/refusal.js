/** A request that is turned down, answered as `{ code, message }`. The message must be fit to show a seller. */
export class Refusal extends Error {
  constructor(status, code, message) {
    super(message);
    this.name = 'Refusal';
    this.status = status;
    this.code = code;
  }
}
