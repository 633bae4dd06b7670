const { ios: prompts } = require('../locales/fr.json');

/** Puts the prompts of the development region in the base Info.plist, in place of placeholders. */
module.exports = function withDefaultPrompts(config) {
  Object.assign(config.ios.infoPlist, prompts);
  return config;
};
