// expo-notifications adds the push entitlement, which local notifications do not need.
// Mods run in reverse order, so this plugin must be listed before expo-notifications.
const { withEntitlementsPlist } = require("expo/config-plugins");

function removeEntitlement(config) {
  delete config.modResults["aps-environment"];
  return config;
}

module.exports = (config) => withEntitlementsPlist(config, removeEntitlement);
