import { ERROR_WORDING } from '../constants/errorWording';

/** An error whose message is fit to show a seller. A passing one is worth trying again unchanged. */
export class AppError extends Error {
  constructor(code, { message = ERROR_WORDING[code], passing = false, cause } = {}) {
    super(message ?? ERROR_WORDING.unexpected, { cause });
    this.code = code;
    this.passing = passing;
  }
}

/** Whether the same request will never succeed. Being signed out can still be put right. */
export const isRefusal = (error) =>
  error instanceof AppError && !error.passing && error.code !== 'signed_out';
