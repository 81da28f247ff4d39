/**
 * Serves the browser preview. With `--static` it is built once and served as files, which loads
 * faster but does not follow edits; the browser tests use that.
 */
import { execFileSync } from 'node:child_process';
import { cpSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { parseArgs } from 'node:util';

const { values: options } = parseArgs({
  options: { port: { type: 'string', default: '8081' }, static: { type: 'boolean' } },
});

function runExpo(command: string, ...commandArguments: string[]): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), command, ...commandArguments], {
    cwd: __dirname,
    stdio: 'inherit',
    env: {
      ...process.env,
      BROWSER: 'none',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      // Without this, Expo tries to download React Native DevTools.
      EXPO_UNSTABLE_HEADLESS: '1',
    },
  });
}

const sqliteDirectory = dirname(require.resolve('@sqlite.org/sqlite-wasm/sqlite3.wasm'));
for (const fileName of ['sqlite3.mjs', 'sqlite3.wasm']) {
  cpSync(join(sqliteDirectory, fileName), join(__dirname, 'public', 'sqlite', fileName));
}

if (options.static) {
  runExpo('export', '--platform', 'web');
  runExpo('serve', '--port', options.port);
} else {
  runExpo('start', '--web', '--localhost', '--port', options.port);
}
