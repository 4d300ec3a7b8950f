// Expo writes these into the bundle at build time, from the environment or an .env file.
export const SETTINGS = {
  supabaseUrl: process.env.EXPO_PUBLIC_SUPABASE_URL?.trim().replace(/\/+$/, ''),
  supabaseAnonKey: process.env.EXPO_PUBLIC_SUPABASE_ANON_KEY?.trim(),
};
