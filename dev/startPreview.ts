/** Serves the browser preview. Further arguments, such as `--port 8090`, go to `expo start`. */
import { spawn } from 'node:child_process';
import { cpSync } from 'node:fs';
import { dirname, join } from 'node:path';

const sqliteDirectory = dirname(require.resolve('@sqlite.org/sqlite-wasm/sqlite3.wasm'));
for (const fileName of ['sqlite3.mjs', 'sqlite3.wasm']) {
  cpSync(join(sqliteDirectory, fileName), join(__dirname, 'public', 'sqlite', fileName));
}

const expoArguments = ['start', __dirname, '--web', '--localhost', ...process.argv.slice(2)];
const expo = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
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
expo.on('exit', (exitCode) => process.exit(exitCode));
process.on('SIGTERM', () => expo.kill());
