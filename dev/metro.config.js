import createMetroConfig from '../app/createMetroConfig.js';

export default createMetroConfig(import.meta.dirname);
