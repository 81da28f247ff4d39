import type { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

/** In a release build, `downloadAsync` resolves the bundled file and makes no request. */
export async function readAssetBase64(asset: Asset): Promise<string> {
  const { localUri, name } = await asset.downloadAsync();
  if (!localUri) throw new Error(`Asset ${name} has no localUri`);
  return new File(localUri).base64();
}
