export const entitlementSettingsShape = {};
