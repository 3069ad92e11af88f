import { File, Paths } from 'expo-file-system';
import * as Print from 'expo-print';

export const pdf = {
  /** Renders `html` to `fileName` in the cache directory and returns the file's URI. */
  async createFile({ html, fileName, widthPt, heightPt }) {
    const { uri } = await Print.printToFileAsync({
      html,
      width: widthPt,
      height: heightPt,
      // Android would otherwise apply the phone's font scale, and lines would overflow the page.
      textZoom: 100,
    });

    // expo-print names its output with a UUID, which the recipient would see.
    const destination = new File(Paths.cache, fileName);
    await new File(uri).move(destination, { overwrite: true });
    return destination.uri;
  },
};
