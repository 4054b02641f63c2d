import { type ConfigPlugin, withXcodeProject } from 'expo/config-plugins';

/**
 * Hermes embeds about 1 MB of debug information in the bytecode unless it writes a source map.
 * Gradle asks for one by default, but React Native's Xcode script only if SOURCEMAP_FILE is set.
 */
const withIosSourceMap: ConfigPlugin = (config) =>
  withXcodeProject(config, (modConfig) => {
    modConfig.modResults.addBuildProperty(
      'SOURCEMAP_FILE',
      '"$(DERIVED_FILE_DIR)/main.jsbundle.map"',
      'Release',
    );
    return modConfig;
  });

export default withIosSourceMap;
