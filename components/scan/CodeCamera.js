import { CameraView } from 'expo-camera';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { SYMBOLOGIES } from '../../utils/scannedCode';

const SCANNER_SETTINGS = { barcodeTypes: SYMBOLOGIES };

/** Unmount it to stop the camera: the `active` prop works only on iOS. */
export function CodeCamera({ sightingFilter, isTorchOn, onMountError }) {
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
