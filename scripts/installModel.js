// Runs after `npm install`: writes the cut-out network where the functions can read it.
import { mkdirSync, writeFileSync } from 'node:fs';
import { convertOnnx } from './model/convertOnnx.js';
import { OUTPUT_NAME, readModel } from './model/u2netp.js';

const INSTALLED = new URL('../supabase/functions/_shared/installed/', import.meta.url);

const { layers, weights } = convertOnnx(readModel(), OUTPUT_NAME);
mkdirSync(INSTALLED, { recursive: true });
writeFileSync(new URL('u2netp.json', INSTALLED), JSON.stringify(layers));
writeFileSync(new URL('u2netp.bin', INSTALLED), weights);
