const { withXcodeProject } = require('expo/config-plugins');

const SOURCE_MAP_PATH = '"$(PROJECT_DIR)/main.jsbundle.map"';

/**
 * Makes a release build write a source map, as Gradle does by default. Without `SOURCEMAP_FILE`,
 * Hermes embeds about 1 MB of debug information in the bundle instead.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withIosSourceMap(config) {
  return withXcodeProject(config, (modConfig) => {
    modConfig.modResults.addBuildProperty('SOURCEMAP_FILE', SOURCE_MAP_PATH, 'Release');
    return modConfig;
  });
};
