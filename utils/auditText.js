import { getText } from '../locales';

const ICON_BY_ACTION = new Map([
  ['scan.created', 'scan-outline'],
  ['scan.viewed', 'eye-outline'],
  ['scan.copied', 'copy-outline'],
  ['scan.shared', 'share-outline'],
  ['scan.deleted', 'trash-outline'],
  ['browser.opened', 'globe-outline'],
  ['history.cleared', 'trash-outline'],
  ['history.purged', 'hourglass-outline'],
  ['session.unlocked', 'lock-open-outline'],
  ['session.unprotected', 'warning-outline'],
  ['setting.changed', 'settings-outline'],
  ['trail.exported', 'download-outline'],
  ['trail.restarted', 'warning-outline'],
]);

export function getRetentionLabel(retentionDays) {
  return retentionDays
    ? getText('clinical.retention.days', { count: retentionDays })
    : getText('clinical.retention.unlimited');
}

const formatSwitch = (value) => getText(value === 'true' ? 'clinical.trail.on' : 'clinical.trail.off');
const formatTheme = (value) => new Map(Object.entries(getText('settings.themes'))).get(value) ?? '';

const SETTINGS = new Map([
  ['clinicalMode', { labelKey: 'clinical.settings.mode.label', formatValue: formatSwitch }],
  ['biometricLock', { labelKey: 'clinical.settings.lock.label', formatValue: formatSwitch }],
  [
    'retentionDays',
    { labelKey: 'clinical.retention.label', formatValue: (days) => getRetentionLabel(Number(days)) },
  ],
  ['theme', { labelKey: 'settings.appearance', formatValue: formatTheme }],
]);

/** Returns `{ icon, label }`. An entry that was tampered with can hold any text, which is never shown. */
export function describeAuditEntry({ action, targetId }) {
  const [name, value] = String(targetId).split('=');
  const setting = SETTINGS.get(name);
  if (!ICON_BY_ACTION.has(action) || (action === 'setting.changed' && !setting)) {
    return { icon: 'help-outline', label: getText('clinical.trail.unknownAction') };
  }

  const params = setting
    ? { name: getText(setting.labelKey), value: setting.formatValue(value) }
    : { count: Number(value) || 0 };
  return { icon: ICON_BY_ACTION.get(action), label: getText(`clinical.trail.actions.${action}`, params) };
}
