import { StartupError } from '../config/StartupError.js';
import { hasTable } from './migrate.js';

/** A database that has this table holds seeded money. A table also survives dump and restore. */
export const DEVELOPMENT_MARKER_TABLE = 'development_marker';

export async function assertNotDevelopmentDatabase(context) {
  if (await hasTable(context, DEVELOPMENT_MARKER_TABLE)) {
    throw new StartupError(
      'DATABASE_URL names a development database, whose money is seeded: name another one.',
    );
  }
}
