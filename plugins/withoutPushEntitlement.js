const { withEntitlementsPlist } = require('expo/config-plugins');

/** expo-notifications asks for Apple's push service, though the app shows local notifications only. */
module.exports = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
