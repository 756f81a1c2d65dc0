const { withEntitlementsPlist } = require('expo/config-plugins');

// expo-notifications asks for remote push, which local notifications do not need and a free Apple account cannot sign.
module.exports = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });
