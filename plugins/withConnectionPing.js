const { CodeGenerator, withMainApplication } = require('expo/config-plugins');

// A pong can queue behind the largest reply, which takes 16 s on the weakest link.
const PING_SECONDS = 20;

const PROVIDER = 'com.facebook.react.modules.network.OkHttpClientProvider';
const SET_CLIENT = `    ${PROVIDER}.setOkHttpClientFactory {
      ${PROVIDER}.createClientBuilder()
        .pingInterval(${PING_SECONDS}, java.util.concurrent.TimeUnit.SECONDS)
        .build()
    }`;

/**
 * Aborting an HTTP/2 request leaves its connection in OkHttp's pool, and React Native sets no
 * timeout or ping that would find it dead. Every retry would use it until the system gave up on the
 * socket. With a ping, OkHttp closes a connection that has not answered by the time of the next.
 */
module.exports = (config) =>
  withMainApplication(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      tag: 'connection-ping',
      src: mod.modResults.contents,
      newSrc: SET_CLIENT,
      anchor: /super\.onCreate\(\)/,
      offset: 1,
      comment: '//',
    }).contents;
    return mod;
  });
