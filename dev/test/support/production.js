import { after } from 'node:test';

import { startStandIns } from '../../backend/standIns.js';

/** Returns every server setting but DATABASE_URL, and the `mailbox` that they point to. */
export async function startOutsideServices() {
  const standIns = await startStandIns({ publicUrl: 'https://api.naveta.example' });
  after(() => standIns.stop());
  // Generous, so that a busy machine is not taken for a dead database.
  return { ...standIns, settings: { ...standIns.settings, DATABASE_TIMEOUT_MS: '60000' } };
}
