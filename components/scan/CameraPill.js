import { BlurView } from 'expo-blur';
import { StyleSheet, View } from 'react-native';

import { CameraColors } from '../../constants/Colors';
import { Layout } from '../../constants/Layout';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

export function CameraPill({ icon, label, color = CameraColors.text }) {
  return (
    <BlurView tint="dark" intensity={30} style={styles.blur}>
      <View style={[styles.pill, label && styles.labelledPill]}>
        {icon && <Icon name={icon} size={20} color={color} />}
        {label && (
          <AppText variant="bodyStrong" maxFontSizeMultiplier={1.5} style={[styles.label, { color }]}>
            {label}
          </AppText>
        )}
      </View>
    </BlurView>
  );
}

export function CameraButton({ icon, label, color, ...touchableProps }) {
  return (
    <Touchable aria-label={label} {...touchableProps}>
      <CameraPill icon={icon} label={label} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  blur: { overflow: 'hidden', maxWidth: '100%', borderRadius: Layout.touchTarget / 2 },
  pill: {
    minWidth: Layout.touchTarget,
    minHeight: Layout.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingVertical: 8,
    backgroundColor: CameraColors.pill,
  },
  labelledPill: { paddingHorizontal: 14 },
  label: { flexShrink: 1, fontSize: 14, textAlign: 'center' },
});
