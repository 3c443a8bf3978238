import {SERVER_DIRECTORY} from './paths';
import {runScript} from './run-script';
import {runCommand} from './stack/child-process';
import {
  createDatabaseIfMissing,
  dropDatabase,
  generateDatabaseUrl,
} from './stack/database';

/**
 * Arguments go to `cargo test`. Each test creates a database of its own, through a connection to
 * this temporary one: the development database may not exist yet.
 */
async function runServerTests(): Promise<void> {
  const databaseUrl = generateDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  try {
    await runCommand({
      executable: 'cargo',
      args: ['test', '--locked', ...process.argv.slice(2)],
      directory: SERVER_DIRECTORY,
      environment: {DATABASE_URL: databaseUrl},
    });
  } finally {
    await dropDatabase(databaseUrl);
  }
}

runScript(runServerTests);
