import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';

export default defineConfig({
  globalSetup: './support/globalSetup.js',
  outputDir: 'output/results',
  fullyParallel: true,
  // Each worker's backend has a pool, and PostgreSQL allows 100 connections by default.
  workers: Math.min(availableParallelism(), 4),
  // Generous limits: a test must fail on a fault, never on a slow machine.
  timeout: 180_000,
  expect: { timeout: 25_000 },
  reporter: 'list',
  use: { actionTimeout: 25_000, screenshot: 'only-on-failure' },
  projects: [
    { name: 'tests', testDir: 'tests' },
    { name: 'screenshots', testDir: 'screenshots' },
  ],
});
