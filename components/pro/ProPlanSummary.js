import { getText } from '../../locales';
import { formatDate } from '../../utils/dates';
import { Row } from '../Row';

function getStatusText({ expiresAt, inTrial, isProvisional, remainingDayCount, willRenew }) {
  const date = formatDate(expiresAt);
  if (isProvisional) return getText('pro.settings.provisional', { date });
  if (!inTrial) return getText(willRenew ? 'pro.settings.renews' : 'pro.settings.ends', { date });

  const trialText = getText('pro.settings.trial', { count: remainingDayCount });
  return `${trialText}\n${getText(willRenew ? 'pro.settings.firstCharge' : 'pro.settings.ends', { date })}`;
}

export function ProPlanSummary({ entitlement }) {
  // The plan is unknown until the server has verified the purchase.
  const label = entitlement.isProvisional
    ? getText('pro.title')
    : getText('pro.settings.proPlan', { plan: getText(`pro.plans.${entitlement.plan}.name`) });
  return <Row icon="shield-checkmark" tone="safe" label={label} hint={getStatusText(entitlement)} />;
}
