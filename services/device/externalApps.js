import { Linking, Platform } from 'react-native';

/** Apple Maps does not handle geo: URIs. "0,0" is their convention for a search with no position. */
function toAppleMapsUrl(geoUri) {
  const [coordinates, query] = geoUri.slice('geo:'.length).split('?');
  const position = coordinates === '0,0' && query ? '' : `ll=${coordinates}&`;
  return `maps://?${position}${query ?? `q=${coordinates}`}`;
}

export const externalApps = {
  openUrl: (url) =>
    Linking.openURL(Platform.OS === 'ios' && url.startsWith('geo:') ? toAppleMapsUrl(url) : url),
};
