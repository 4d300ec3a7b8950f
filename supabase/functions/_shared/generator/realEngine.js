import { goalOf } from '../catalog.js';
import { builtInGenerator } from './builtIn/index.js';
import { finder } from './finder/index.js';
import { remoteGenerator } from './remote/index.js';

// Marketplace images need exact white, which no generative model gives.
function generatorFor(background) {
  const url = Deno.env.get('GENERATOR_URL');
  if (!url || goalOf(background) !== 'catalog') return builtInGenerator;
  return remoteGenerator({ url, apiKey: Deno.env.get('GENERATOR_API_KEY') }, builtInGenerator);
}

export const realEngine = { finder, generatorFor };
