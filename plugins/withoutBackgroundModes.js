const { withInfoPlist } = require('expo/config-plugins');

/**
 * Removes the `fetch` mode that expo-task-manager adds. Only Android runs a task, and App Review
 * rejects a background mode that is not used.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withoutBackgroundModes(config) {
  return withInfoPlist(config, (modConfig) => {
    delete modConfig.modResults.UIBackgroundModes;
    return modConfig;
  });
};
