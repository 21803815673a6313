const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const BACKEND_DISCOVERY_SERVICE =
  'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery';
const METRICS_BACKEND = 'backend:com.google.android.datatransport.cct.CctBackendFactory';

/** An element that makes the manifest merger drop a library's element of the same name. */
function createRemovalElement(name) {
  return { $: { 'android:name': name, 'tools:node': 'remove' } };
}

function setChildElement(parent, tagName, element) {
  const siblings = (parent[tagName] ?? []).filter(({ $ }) => $['android:name'] !== element.$['android:name']);
  parent[tagName] = [...siblings, element];
}

/** Stops the system WebView and ML Kit, which reads the codes, from sending usage metrics to Google. */
module.exports = function withAndroidMetricsOptOut(appConfig) {
  return withAndroidManifest(appConfig, (config) => {
    AndroidConfig.Manifest.ensureToolsAvailable(config.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);

    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      application,
      'android.webkit.WebView.MetricsOptOut',
      'true',
    );
    // This entry makes Play services download Google's own scanner screen, which Wary never shows.
    setChildElement(application, 'meta-data', createRemovalElement('com.google.mlkit.vision.DEPENDENCIES'));
    // ML Kit has no opt-out. Without a transport backend, its events are dropped before they are stored.
    setChildElement(application, 'service', {
      $: { 'android:name': BACKEND_DISCOVERY_SERVICE, 'android:exported': 'false' },
      'meta-data': [createRemovalElement(METRICS_BACKEND)],
    });
    return config;
  });
};
