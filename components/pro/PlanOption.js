import { formatDuration } from 'date-fns/formatDuration';
import { StyleSheet, View } from 'react-native';

import { PaywallColors } from '../../constants/PaywallColors';
import { getText } from '../../locales';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

function getPlanHint({ trialDuration }, isCurrent) {
  if (isCurrent) return getText('pro.paywall.currentPlan');
  return trialDuration && getText('pro.paywall.trial', { duration: formatDuration(trialDuration) });
}

export function PlanOption({ plan, isSelected, isCurrent, ...touchableProps }) {
  const hint = getPlanHint(plan, isCurrent);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      style={[styles.option, isSelected && styles.selectedOption]}
      {...touchableProps}
    >
      {isSelected ? (
        <Icon name="checkmark-circle" size={24} color={PaywallColors.accent} />
      ) : (
        <Icon name="ellipse-outline" size={24} tone="secondary" />
      )}
      <View style={styles.texts}>
        <View>
          <AppText variant="heading">{getText(`pro.plans.${plan.id}.name`)}</AppText>
          {hint && (
            <AppText variant="hint" tone="secondary">
              {hint}
            </AppText>
          )}
        </View>
        <AppText variant="heading" style={styles.price}>
          {getText(`pro.plans.${plan.id}.price`, { price: plan.price })}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: 66,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: 20,
    borderWidth: 1,
    borderColor: PaywallColors.border,
    backgroundColor: PaywallColors.card,
  },
  selectedOption: { borderColor: PaywallColors.accent },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  price: { flexShrink: 1, fontSize: 16 },
});
