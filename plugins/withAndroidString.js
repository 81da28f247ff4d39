const { AndroidConfig, withAppBuildGradle, withPlugins, XML } = require('expo/config-plugins');

const withAndroidFile = require('./withAndroidFile');

/** Android looks up Hebrew and Indonesian resources by their obsolete language codes. */
const LEGACY_QUALIFIERS = { he: 'iw', id: 'in' };

function listDirectoryNames(language) {
  if (language === 'en') return ['values'];
  const qualifiers = [`b+${language.replaceAll('-', '+')}`, LEGACY_QUALIFIERS[language]];
  return qualifiers.filter(Boolean).map((qualifier) => `values-${qualifier}`);
}

/** expo-localization's filter lists only current codes, and so strips those resources. */
function withLegacyQualifiers(config) {
  const statement = `resourceConfigurations += ${JSON.stringify(Object.values(LEGACY_QUALIFIERS))}`;
  return withAppBuildGradle(config, (modConfig) => {
    const { modResults } = modConfig;
    if (!modResults.contents.includes(statement)) {
      modResults.contents = AndroidConfig.CodeMod.appendContentsInsideDeclarationBlock(
        modResults.contents,
        'defaultConfig',
        `    ${statement}\n    `,
      );
    }
    return modConfig;
  });
}

function formatResource(name, text) {
  const string = { $: { name }, _: XML.escapeAndroidString(text) };
  return XML.format({ resources: { string: [string] } });
}

/** Adds the string resource `name`, with the English text as its default. */
module.exports = function withAndroidString(config, { name, textsByLanguage }) {
  const files = Object.entries(textsByLanguage).flatMap(([language, text]) =>
    listDirectoryNames(language).map((directoryName) => ({
      path: `main/res/${directoryName}/${name}.xml`,
      content: formatResource(name, text),
    })),
  );
  return withPlugins(config, [
    withLegacyQualifiers,
    ...files.map((file) => [withAndroidFile, file]),
  ]);
};
