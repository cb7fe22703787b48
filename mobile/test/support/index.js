export { createFakeBackend } from '@naveta/dev/fake/index.js';
export { advanceTime, createMemoryTokenStore, renderApp } from './renderApp';
