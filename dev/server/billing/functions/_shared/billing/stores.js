// Replaces the real stores.js, so only a development backend knows the store named "fake".
import { fakeStore } from './fakeStore.js';
import { realStoreNamed } from './realStores.js';

export const storeNamed = (name) => (name === 'fake' ? fakeStore : realStoreNamed(name));
