// What the seller types to link an address. Each parser returns the clean value or throws what is wrong with it.
import { AppError } from './appError';

export const CODE_LENGTH = 6;

// Keyboards add spaces, and copying from mail or contacts adds invisible marks.
const withoutBlanks = (text) => text.replace(/[\s\u200B-\u200F\u202A-\u202E\u2060]/g, '');

export function parseEmail(text) {
  const email = withoutBlanks(text).toLowerCase();
  // Device accounts live under .invalid, where no mail arrives.
  if (/^[^@]+@[^@.,]+(\.[^@.,]+)+$/.test(email) && !email.endsWith('.invalid')) return email;
  throw new AppError('bad_email', { message: 'Enter a full address, such as name@example.com.' });
}

export function parseCode(text) {
  const code = withoutBlanks(text);
  if (code.length === CODE_LENGTH && /^\d+$/.test(code)) return code;
  throw new AppError('bad_code', { message: `Enter the ${CODE_LENGTH} digits from the e-mail.` });
}
