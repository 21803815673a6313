import { StyleSheet, View } from 'react-native';

import { CameraColors } from '../../constants/Colors';

const STROKE_WIDTH = 4;

export function Reticle({ onLayout }) {
  return (
    <View style={styles.reticle} onLayout={onLayout}>
      <View style={[styles.corner, styles.top, styles.left]} />
      <View style={[styles.corner, styles.top, styles.right]} />
      <View style={[styles.corner, styles.bottom, styles.left]} />
      <View style={[styles.corner, styles.bottom, styles.right]} />
    </View>
  );
}

const styles = StyleSheet.create({
  reticle: { width: 248, height: 248, flexShrink: 1 },
  corner: { position: 'absolute', width: 38, height: 38, borderRadius: 3, borderColor: CameraColors.reticle },
  top: { top: 0, borderTopWidth: STROKE_WIDTH },
  bottom: { bottom: 0, borderBottomWidth: STROKE_WIDTH },
  left: { left: 0, borderLeftWidth: STROKE_WIDTH },
  right: { right: 0, borderRightWidth: STROKE_WIDTH },
});
