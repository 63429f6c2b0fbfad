// With a source map, Hermes leaves its debug information out of the bytecode, as on Android.

const { withXcodeProject } = require('expo/config-plugins');

const SOURCE_MAP_PATH = '"$(DERIVED_FILE_DIR)/main.jsbundle.map"';

module.exports = function withIosSourceMap(config) {
  return withXcodeProject(config, (modConfig) => {
    modConfig.modResults.addBuildProperty('SOURCEMAP_FILE', SOURCE_MAP_PATH, 'Release');
    return modConfig;
  });
};
