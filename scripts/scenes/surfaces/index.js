import { marble } from './marble.js';
import { wood } from './wood.js';

export const calacatta = marble({
  seed: 'calacatta',
  ground: '#efedea',
  vein: '#8e8d8e',
  stain: '#c9b08a',
  angle: 48,
  clouds: 0.1,
  networks: [
    { size: 0.2, width: 0.0034, strength: 0.85 },
    { size: 0.085, width: 0.0008, strength: 0.42 },
    { size: 0.03, width: 0.0005, strength: 0.11 },
  ],
});

export const carrara = marble({
  seed: 'carrara',
  ground: '#e9eaeb',
  vein: '#868b93',
  stain: '#b4b6b9',
  angle: -38,
  clouds: 0.3,
  networks: [
    { size: 0.14, width: 0.0013, strength: 0.7 },
    { size: 0.05, width: 0.001, strength: 0.32 },
    { size: 0.02, width: 0.0007, strength: 0.16 },
  ],
});

export const crema = marble({
  seed: 'crema',
  ground: '#ede4d6',
  vein: '#ac9478',
  stain: '#c49b6c',
  angle: 62,
  clouds: 0.36,
  networks: [
    { size: 0.17, width: 0.0014, strength: 0.9 },
    { size: 0.06, width: 0.0006, strength: 0.4 },
    { size: 0.1, width: 0.0011, strength: -0.3 },
  ],
});

export const oak = wood({
  seed: 'oak',
  light: '#d6ae7e',
  dark: '#94663a',
  angle: 14,
  boardWidth: 0.15,
  ringWidth: 0.0034,
  pores: 1,
  seams: 0.6,
});
export const walnut = wood({
  seed: 'walnut',
  light: '#9a6f4c',
  dark: '#583a26',
  angle: -20,
  boardWidth: 0.18,
  ringWidth: 0.0042,
  pores: 0.7,
  seams: 0.4,
});
export const ash = wood({
  seed: 'ash',
  light: '#e6d0b0',
  dark: '#b08f66',
  angle: 33,
  boardWidth: 0.13,
  ringWidth: 0.004,
  pores: 0.9,
  seams: 0.8,
});
export const paleOak = wood({
  seed: 'pale oak',
  light: '#dfc5a3',
  dark: '#ad8a62',
  angle: 0,
  boardWidth: 0.19,
  ringWidth: 0.0036,
  pores: 0.9,
  seams: 0.1,
});
export const teak = wood({
  seed: 'teak',
  light: '#c39562',
  dark: '#875c36',
  angle: 0,
  boardWidth: 0.16,
  ringWidth: 0.0044,
  pores: 0.7,
  seams: 0.15,
});
export const limedAsh = wood({
  seed: 'limed ash',
  light: '#e9e2d7',
  dark: '#c4b8a6',
  angle: 0,
  boardWidth: 0.17,
  ringWidth: 0.004,
  pores: 1,
  seams: 0.6,
});
