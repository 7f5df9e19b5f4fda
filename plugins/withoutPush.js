const { withEntitlementsPlist } = require('expo/config-plugins');

/** expo-notifications asks for push, which local alerts do not use. Mods run last to first, so list this before it. */
module.exports = (config) =>
  withEntitlementsPlist(config, (withEntitlements) => {
    delete withEntitlements.modResults['aps-environment'];
    return withEntitlements;
  });
