import { builtInGenerator } from './builtIn/index.js';
import { finder } from './finder/index.js';

export const realEngine = {
  finder,
  generatorFor: () => builtInGenerator,
};
