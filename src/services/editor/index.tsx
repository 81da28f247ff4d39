import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

import type { EditorService } from '../../types/services/editor';

import { createFontCssLoader } from './pageStyles';
import { TentapEditor } from './TentapEditor';
import { WebViewHost } from './WebViewHost';

async function readAssetBase64(moduleId: number): Promise<string> {
  const { localUri, name } = await Asset.fromModule(moduleId).downloadAsync();
  if (localUri === null) throw new Error(`Asset ${name} has no localUri`);
  return new File(localUri).base64();
}

export function createEditor(): EditorService {
  const loadFontCss = createFontCssLoader(readAssetBase64);
  return {
    RichTextEditor: (props) => (
      <TentapEditor {...props} PageHost={WebViewHost} loadFontCss={loadFontCss} />
    ),
  };
}
