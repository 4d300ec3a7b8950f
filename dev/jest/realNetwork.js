// Expo's fetch ends in native code. Importing this gives the app Node's, so that it reaches the test backend.
import { runInThisContext } from 'node:vm';

const nodeFetch = runInThisContext('fetch');

globalThis.fetch = (url, options) => nodeFetch(String(url), options);

// Node 20 has no WebSocket, and the SDK wants one although Plinth uses no Realtime.
globalThis.WebSocket ??= class {};
