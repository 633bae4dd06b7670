const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

require('./viewer/build.cjs')();

/** The bundler's settings, for this project and for the one in dev/. */
module.exports = (projectRoot) => {
  const config = getDefaultConfig(projectRoot);
  config.transformer.getTransformOptions = async (_entryFiles, { platform }) => ({
    // Babel's module transform gives less bytecode than Expo's, which defines a getter per export.
    transform: { experimentalImportSupport: platform === 'web', inlineRequires: false },
  });
  return withNativeWind(config, {
    input: path.join(__dirname, 'global.css'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
