import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { createContext, runInContext } from 'node:vm';

import { createTemporaryDirectory } from './testDevice';

/** Runs the command of expo-widgets' own build script, which would write into node_modules. */
function buildRuntimeBundle() {
  const packageDirectory = dirname(require.resolve('expo-widgets/package.json'));
  const bundlePath = join(createTemporaryDirectory(), 'ExpoWidgets.bundle');
  execFileSync(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'export:embed',
      '--platform=ios',
      '--dev=false',
      '--skip-server',
      '--max-workers=1',
      `--entry-file=${join(packageDirectory, 'bundle/index.ts')}`,
      `--bundle-output=${bundlePath}`,
    ],
    {
      stdio: 'pipe',
      env: {
        ...process.env,
        NODE_ENV: 'production',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_OVERRIDE_METRO_CONFIG: join(packageDirectory, 'metro.config.js'),
      },
    },
  );
  return readFileSync(bundlePath, 'utf8');
}

/** Evaluates `layoutSource` as the iOS widget extension does, and returns its render function. */
export function loadWidgetLayout(layoutSource: string) {
  const context = createContext();
  runInContext(buildRuntimeBundle(), context);
  context.__expoWidgetLayout = runInContext(`(${layoutSource})`, context);
  return context.__expoWidgetRender;
}
