import { File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';

export const fileSharing = {
  // The file stays in the cache: on Android the receiving app may read it after the share sheet has closed.
  async shareJsonFile(fileName, json) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(json);
    await Sharing.shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },
};
