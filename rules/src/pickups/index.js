export * from './doorDetails.js';
export * from './messages.js';
export * from './runRoute.js';
export * from './runSuggestion.js';
export * from './trust.js';
