const { withEntitlementsPlist } = require('expo/config-plugins');

/** expo-notifications adds the push entitlement whether or not it is used. Local reminders need none. */
module.exports = function withoutPush(config) {
  return withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
};
