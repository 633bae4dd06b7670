const { expo } = require('../mobile/app.json');

/** The release app's settings, with its files seen from this folder, and a web build added. */
module.exports = {
  ...JSON.parse(JSON.stringify(expo).replaceAll('"./', '"../mobile/')),
  platforms: [...expo.platforms, 'web'],
  web: { output: 'single', favicon: '../mobile/assets/icon.png' },
};
