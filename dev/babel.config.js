export { default } from '../app/babel.config.js';
