const WEB_ADDRESS = /^https?:\/\/[^\s/]+\S*$/i;

/** What keeps the app from starting, as `{ name, problem }` per setting. */
export function settingProblems({ supabaseUrl, supabaseAnonKey }) {
  const problems = {
    EXPO_PUBLIC_SUPABASE_URL:
      (!supabaseUrl && 'is not set') ||
      (!WEB_ADDRESS.test(supabaseUrl) && 'must be an address that starts with https:// or http://'),
    EXPO_PUBLIC_SUPABASE_ANON_KEY:
      (!supabaseAnonKey && 'is not set') ||
      (supabaseAnonKey.startsWith('sb_secret_') && 'must be the public key, not the secret one'),
  };
  return Object.entries(problems)
    .filter(([, problem]) => problem)
    .map(([name, problem]) => ({ name, problem }));
}
