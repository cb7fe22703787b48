import { parseDatabaseUrl, readEnvironment } from '../config/settings.js';
import { migrateDatabase } from '../db/migrate.js';
import { runWithDatabase } from '../openDatabase.js';
import { runCommand } from './runCommand.js';

await runCommand(async () => {
  const names = await runWithDatabase(parseDatabaseUrl(readEnvironment()), migrateDatabase);
  for (const name of names) console.log(`Applied ${name}`);
  console.log('The database is up to date.');
});
