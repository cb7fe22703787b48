import path from 'node:path';

import { parseDatabaseUrl, readEnvironment } from '../config/settings.js';
import { StartupError } from '../config/StartupError.js';
import { assertSchemaCurrent } from '../db/migrate.js';
import { importExtract } from '../features/places/import/importExtract.js';
import { runWithDatabase } from '../openDatabase.js';
import { runCommand } from './runCommand.js';

await runCommand(async () => {
  const fileArguments = process.argv.slice(2);
  if (fileArguments.length !== 1) {
    throw new StartupError('Name one OpenStreetMap extract: npm run places:import -- FILE.osm.pbf');
  }
  const environment = readEnvironment();
  // npm runs scripts in the repository root, and passes the caller's directory as INIT_CWD.
  const filePath = path.resolve(environment.INIT_CWD ?? '', fileArguments[0]);

  const counts = await runWithDatabase(parseDatabaseUrl(environment), async (database) => {
    await assertSchemaCurrent(database);
    return importExtract(database, filePath, { reportProgress: console.log });
  });
  console.log(
    `Imported ${counts.streetCount} streets, ${counts.houseCount} house numbers, ` +
      `${counts.villageCount} villages and ${counts.returnPointCount} return points.`,
  );
});
