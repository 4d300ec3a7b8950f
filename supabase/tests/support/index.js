// What backend tests, browser tests and benchmarks share. Importing it needs a running test backend.
export * from './backend.js';
export * from './fakeStore.js';
export * from './photos.js';
export * from './seedTasks.js';
export * from './sellers.js';
export * from './tasks.js';
export * from './workers.js';
