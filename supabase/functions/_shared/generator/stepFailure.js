// Ends a result for good, with a code that the app explains. Any other error is tried again.
export class StepFailure extends Error {
  constructor(code, message = code) {
    super(message);
    this.name = 'StepFailure';
    this.code = code;
  }
}
