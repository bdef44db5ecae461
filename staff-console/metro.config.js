const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The default cache is shared by every checkout on the machine, with their settings inlined.
config.cacheStores = ({ FileStore }) => [
  new FileStore({ root: path.join(__dirname, '../node_modules/.cache/metro/staff-console') }),
];

if (process.env.DEV_SERVER_URL) {
  config.server.enhanceMiddleware = require('../scripts/dev-proxy.cjs');
}

module.exports = config;
