const config = require('../mobile/metro.shared.cjs')(__dirname);

config.resolver.assetExts.push('wasm');

module.exports = config;
