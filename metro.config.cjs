const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

config.resolver.blockList = [
  config.resolver.blockList,
  new RegExp(`^${__dirname.replace(/\W/g, '\\$&')}.\\.local.`),
].flat();

// Settings are written into transformed files, so the cache must not outlive them.
config.cacheVersion = [
  process.env.EXPO_PUBLIC_SUPABASE_URL,
  process.env.EXPO_PUBLIC_SUPABASE_ANON_KEY,
].join();

module.exports = process.env.PLINTH_DEV ? require('./dev/withDevTools.cjs')(config) : config;
