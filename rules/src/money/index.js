export * from './format.js';
export * from './ledgerEntries.js';
export * from './rates.js';
