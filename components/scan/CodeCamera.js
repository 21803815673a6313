import { CameraView } from 'expo-camera';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { SYMBOLOGIES } from '../../utils/scannedCode';

const SCANNER_SETTINGS = { barcodeTypes: SYMBOLOGIES };

/** Only unmounting stops the camera on Android, where the `active` prop does nothing. */
export function CodeCamera(cameraProps) {
  return useIsFocused() && <RunningCamera {...cameraProps} />;
}

function RunningCamera({ sightingFilter, isTorchOn, onMountError }) {
  useEffect(() => sightingFilter.handleCameraStop, [sightingFilter]);

  return (
    <CameraView
      testID="camera"
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={sightingFilter.handleCameraEvent}
      onCameraReady={sightingFilter.handleCameraReady}
      onMountError={onMountError}
    />
  );
}
