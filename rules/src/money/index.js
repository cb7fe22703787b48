export * from './format.js';
export * from './ledgerEntries.js';
export * from './rates.js';
export * from './transfers.js';
