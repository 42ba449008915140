/** The configuration that the development projects, preview/ and phone/, share. */
const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const { expo: appConfig } = require('../app.json');
const extendAppConfig = require('../app.config');

const repositoryRoot = path.dirname(__dirname);

/** Leaves out plugins and icons, which apply only to a native build. */
function buildAppConfig(overrides) {
  const { name, slug, version, scheme, orientation, userInterfaceStyle, extra } = extendAppConfig({
    config: appConfig,
  });
  return { name, slug, version, scheme, orientation, userInterfaceStyle, extra, ...overrides };
}

function buildMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [repositoryRoot];
  config.resolver.blockList.push(/\/server\/target\/.*/);
  return config;
}

module.exports = { buildAppConfig, buildMetroConfig };
