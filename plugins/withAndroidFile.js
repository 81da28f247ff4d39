const { mkdir, writeFile } = require('node:fs/promises');
const { dirname, join } = require('node:path');

const { withDangerousMod } = require('expo/config-plugins');

/** Writes `content` to `path`, which is relative to android/app/src. */
module.exports = function withAndroidFile(config, { path, content }) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const outputPath = join(modConfig.modRequest.platformProjectRoot, 'app/src', path);
      await mkdir(dirname(outputPath), { recursive: true });
      await writeFile(outputPath, content);
      return modConfig;
    },
  ]);
};
