import which from 'which';

/** The browser's path, or null if there is none. */
export const CHROMIUM = which.sync(process.env.PLINTH_CHROMIUM ?? 'chromium', { nothrow: true });
