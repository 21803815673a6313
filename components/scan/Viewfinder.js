import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CameraColors } from '../../constants/Colors';
import { Layout } from '../../constants/Layout';
import { useServices } from '../../contexts/ServicesContext';
import { ThemeProvider } from '../../contexts/ThemeContext';
import { useScanAllowanceText } from '../../hooks/useScanAllowanceText';
import { getText } from '../../locales';
import { Button } from '../Button';
import { StateMessage } from '../StateMessage';
import { CameraButton, CameraPill } from './CameraPill';
import { CodeCamera } from './CodeCamera';
import { Reticle } from './Reticle';

function AllowancePill() {
  const allowanceText = useScanAllowanceText();
  return allowanceText && <CameraPill label={allowanceText} />;
}

function CameraProblem({ textKey, onAction }) {
  const { title, message, action } = getText(textKey);
  return (
    <ThemeProvider mode="dark">
      <ScrollView style={styles.problem}>
        <StateMessage icon="videocam-off-outline" title={title} message={message}>
          <Button label={action} onPress={onAction} />
        </StateMessage>
      </ScrollView>
    </ThemeProvider>
  );
}

/** The camera with its reticle, or the reason why there is none. `children` are the buttons beside the torch. */
export function Viewfinder({ cameraAccess, sightingFilter, isPaused, hint, children }) {
  const { systemSettings } = useServices();
  const insets = useSafeAreaInsets();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const isDenied = cameraAccess === 'denied';
  const hasCamera = cameraAccess === 'granted' && !hasCameraFailed;

  return (
    <View style={styles.fill}>
      {hasCamera && !isPaused && (
        <CodeCamera
          sightingFilter={sightingFilter}
          isTorchOn={isTorchOn}
          onMountError={() => setHasCameraFailed(true)}
        />
      )}
      <View style={[styles.fill, styles.overlay, { paddingTop: insets.top + 24 }]}>
        <View style={styles.top}>
          <AllowancePill />
        </View>
        {isDenied && (
          <CameraProblem textKey="scan.cameraDenied" onAction={() => systemSettings.openAppSettings()} />
        )}
        {!isDenied && hasCameraFailed && (
          <CameraProblem textKey="scan.cameraFailed" onAction={() => setHasCameraFailed(false)} />
        )}
        {!isDenied && !hasCameraFailed && (
          <>
            <Reticle onLayout={(event) => sightingFilter.setReticle(event.nativeEvent.layout)} />
            <CameraPill label={hint} />
          </>
        )}
        <View style={styles.controls}>
          {children}
          {hasCamera && (
            <CameraButton
              role="switch"
              aria-label={getText('scan.torch')}
              aria-checked={isTorchOn}
              icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
              color={isTorchOn ? CameraColors.reticle : CameraColors.text}
              onPress={() => setIsTorchOn(!isTorchOn)}
            />
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  overlay: { alignItems: 'center', gap: 24, paddingHorizontal: 12, paddingBottom: 28 },
  top: { flexGrow: 1.2, flexBasis: Layout.touchTarget, maxWidth: '100%' },
  problem: { flexGrow: 0, alignSelf: 'stretch' },
  controls: {
    flexGrow: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-end',
    justifyContent: 'center',
    gap: 10,
  },
});
