export * from './doorDetails.js';
