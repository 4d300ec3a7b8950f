export { realStoreNamed as storeNamed } from './realStores.js';
