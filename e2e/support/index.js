export * from '@naveta/server/test/support/orders.js';
export { expect } from '@playwright/test';

export { test } from './fixtures.js';
export { BUCHAREST_POSITION, VIEWPORTS, getVisibleText, setOffline } from './phone.js';
