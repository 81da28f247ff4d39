import { base64 } from '@scure/base';
import { Asset } from 'expo-asset';

export async function readAssetBase64(moduleId: number): Promise<string> {
  const response = await fetch(Asset.fromModule(moduleId).uri);
  return base64.encode(new Uint8Array(await response.arrayBuffer()));
}
