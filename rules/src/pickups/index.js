export * from './doorDetails.js';
export * from './messages.js';
export * from './trust.js';
