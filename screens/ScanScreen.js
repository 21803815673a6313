import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CameraButton } from '../components/scan/CameraPill';
import { CodeChoicePanel } from '../components/scan/CodeChoicePanel';
import { PastePanel } from '../components/scan/PastePanel';
import { Viewfinder } from '../components/scan/Viewfinder';
import { showToast } from '../components/Toast';
import { CameraColors } from '../constants/Colors';
import { useServices } from '../contexts/ServicesContext';
import { useCameraAccess } from '../hooks/useCameraAccess';
import { useCodeSubmission } from '../hooks/useCodeSubmission';
import { getText } from '../locales';
import { createSightingFilter } from '../utils/sightingFilter';

function LightStatusBar() {
  return useIsFocused() && <StatusBar style="light" />;
}

export default function ScanScreen() {
  const { photoCodeReader, photoPicker } = useServices();
  const cameraAccess = useCameraAccess();
  const submitCode = useCodeSubmission();
  const [sightingFilter] = useState(createSightingFilter);
  const [isPasting, setIsPasting] = useState(false);
  const [pastedText, setPastedText] = useState('');
  const [isReadingPhoto, setIsReadingPhoto] = useState(false);
  const [photoCodes, setPhotoCodes] = useState(null);

  async function checkCode(code) {
    setPhotoCodes(null);
    const { errorMessage } = await submitCode(code);
    if (errorMessage) showToast(errorMessage);
  }

  useEffect(() => sightingFilter.setCodeListener(checkCode));

  async function readPhotoCodes() {
    setIsReadingPhoto(true);
    try {
      const [photo] = await photoPicker.pickPhotos();
      return photo ? await photoCodeReader.readCodes(photo.uri) : null;
    } catch {
      showToast(getText('scan.photo.unreadable'));
      return null;
    } finally {
      setIsReadingPhoto(false);
    }
  }

  async function checkPhoto() {
    const codes = await readPhotoCodes();
    if (!codes) return;
    const distinctCodes = [...new Map(codes.map((code) => [code.payload, code])).values()];
    if (distinctCodes.length === 0) showToast(getText('scan.photo.noCode'));
    else if (distinctCodes.length === 1) await checkCode(distinctCodes[0]);
    else setPhotoCodes(distinctCodes);
  }

  function renderContent() {
    if (photoCodes)
      return <CodeChoicePanel codes={photoCodes} onSelect={checkCode} onClose={() => setPhotoCodes(null)} />;
    if (isPasting) {
      return (
        <PastePanel
          text={pastedText}
          onChangeText={setPastedText}
          submitCode={submitCode}
          onClose={() => setIsPasting(false)}
        />
      );
    }
    return (
      <Viewfinder
        cameraAccess={cameraAccess}
        sightingFilter={sightingFilter}
        isPaused={isReadingPhoto}
        hint={getText(isReadingPhoto ? 'scan.photo.reading' : 'scan.hint')}
      >
        <CameraButton
          icon="image-outline"
          label={getText('scan.photo.button')}
          disabled={isReadingPhoto}
          onPress={checkPhoto}
        />
        <CameraButton
          icon="link-outline"
          label={getText('scan.paste.button')}
          onPress={() => setIsPasting(true)}
        />
      </Viewfinder>
    );
  }

  return (
    <View style={styles.screen}>
      <LightStatusBar />
      {renderContent()}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: CameraColors.background },
});
