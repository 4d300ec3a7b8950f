// A browser has no keychain; storage that only this origin can read is the nearest thing.
export const secureStorage = window.localStorage;
