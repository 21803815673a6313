import products from './001-products.js';

// Append only: the database records applied migrations by name.
export const migrations = [products];
