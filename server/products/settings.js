export const productSettingsShape = {};
