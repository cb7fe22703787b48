export { createFakeBackend } from '@naveta/dev/fake/index.js';
export { fillField, pressButton, waitForRoute } from './interactions';
export { advanceTime, createMemoryTokenStore, renderApp } from './renderApp';
