import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '../../contexts/ServicesContext';

function DecoderPage({ photoDecoder: { store, WebView } }) {
  const job = useStore(store, (state) => state.job);
  if (!job) return null;

  return (
    <View style={styles.hidden} aria-hidden>
      <WebView
        key={job.id}
        source={{ html: job.html }}
        incognito
        onMessage={({ nativeEvent }) => job.handleMessage(nativeEvent.data)}
        onError={job.handleCrash}
        onContentProcessDidTerminate={job.handleCrash}
      />
    </View>
  );
}

/** Runs the decoder page while a photo is being read. Only iOS has a `photoDecoder`. */
export function PhotoDecoderHost() {
  const { photoDecoder } = useServices();
  return photoDecoder ? <DecoderPage photoDecoder={photoDecoder} /> : null;
}

const styles = StyleSheet.create({
  hidden: { position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
});
