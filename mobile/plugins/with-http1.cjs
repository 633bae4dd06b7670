const { withMainApplication } = require('expo/config-plugins');

const ANCHOR = 'super.onCreate()';
const PROVIDER = 'com.facebook.react.modules.network.OkHttpClientProvider';
const FACTORY = `
    ${PROVIDER}.setOkHttpClientFactory {
      ${PROVIDER}.createClientBuilder()
        .protocols(listOf(okhttp3.Protocol.HTTP_1_1))
        .build()
    }`;

/**
 * Limits Android's HTTP client to HTTP/1.1. React Native's only timeout cancels the call. On
 * HTTP/2 that resets one stream, and later requests reuse the dead connection. On HTTP/1.1 it
 * closes the socket. HTTP/2 pings would also work, but they time out behind a slow upload.
 */
module.exports = function withHttp1(config) {
  return withMainApplication(config, (modConfig) => {
    const file = modConfig.modResults;
    if (!file.contents.includes(ANCHOR)) throw new Error(`${file.path} has no call to ${ANCHOR}`);
    if (!file.contents.includes(FACTORY))
      file.contents = file.contents.replace(ANCHOR, ANCHOR + FACTORY);
    return modConfig;
  });
};
