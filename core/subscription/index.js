export * from './products.js';
export * from './record.js';
