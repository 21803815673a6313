import { Linking } from 'react-native';

import { externalApps } from '../../services/device/externalApps';

test.each([
  ['geo:51.2277,6.7734', 'maps://?ll=51.2277,6.7734&q=51.2277,6.7734'],
  ['geo:51.2277,6.7734?q=Old%20Town', 'maps://?ll=51.2277,6.7734&q=Old%20Town'],
  ['geo:0,0?q=Old%20Town', 'maps://?q=Old%20Town'],
  ['tel:+12025550123', 'tel:+12025550123'],
])('on iOS, %s opens as %s', async (url, expectedUrl) => {
  await externalApps.openUrl(url);

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});
