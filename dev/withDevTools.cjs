// What Metro adds against a local backend: the fake store, and a way for a phone to reach that backend.
const { join } = require('node:path');
const { createProxyMiddleware } = require('http-proxy-middleware');

const fromRoot = (path) => join(__dirname, '..', path);

const SWAPS = new Map(
  Object.entries({
    'App.js': 'dev/app/App.js',
    'src/services/billing.js': 'dev/app/billing.js',
    'src/constants/settings.js': 'dev/app/settings.js',
  }).map((pair) => pair.map(fromRoot)),
);

module.exports = function withDevTools(config) {
  config.resolver.resolveRequest = (context, name, platform) => {
    const resolved = context.resolveRequest(context, name, platform);
    const swapped = SWAPS.get(resolved.filePath);
    // A stand-in may import the file that it stands in for.
    return swapped && swapped !== context.originModulePath ? { ...resolved, filePath: swapped } : resolved;
  };

  const toBackend = createProxyMiddleware({
    target: process.env.EXPO_PUBLIC_SUPABASE_URL,
    pathFilter: '/backend/',
    pathRewrite: { '^/backend': '' },
    changeOrigin: true,
  });
  config.server.enhanceMiddleware = (metro) => (request, response, next) =>
    toBackend(request, response, () => metro(request, response, next));

  return config;
};
