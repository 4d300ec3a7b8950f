import { goalOf } from '../catalog.js';
import { builtInGenerator } from './builtIn/index.js';
import { finder } from './finder/index.js';
import { remoteGenerator } from './remote/index.js';

/** `server` is the operator's own model, { url, apiKey }. With no url, every scene is built in. */
export function engineWith(server) {
  const catalogGenerator = server.url ? remoteGenerator(server, builtInGenerator) : builtInGenerator;
  return {
    finder,
    // Marketplace images need exact white, which no generative model gives.
    generatorFor: (background) => (goalOf(background) === 'catalog' ? catalogGenerator : builtInGenerator),
  };
}

export const realEngine = engineWith({
  url: Deno.env.get('GENERATOR_URL'),
  apiKey: Deno.env.get('GENERATOR_API_KEY'),
});
