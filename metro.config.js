const { getSentryExpoConfig } = require('@sentry/react-native/metro');

const config = getSentryExpoConfig(__dirname, { includeWebReplay: false });
// Cargo's build directory holds tens of thousands of files that Metro would otherwise watch.
config.resolver.blockList = [config.resolver.blockList, /[\\/]server[\\/]target[\\/].*/].flat();

module.exports = config;
