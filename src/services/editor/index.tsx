import { Asset } from 'expo-asset';

import type { EditorService } from '../../types/services/editor';
import { readAssetBase64 } from '../assets';

import { createFontCssLoader } from './pageStyles';
import { TentapEditor } from './TentapEditor';
import { WebViewHost } from './WebViewHost';

export function createEditor(): EditorService {
  const loadFontCss = createFontCssLoader((moduleId) =>
    readAssetBase64(Asset.fromModule(moduleId)),
  );
  return {
    RichTextEditor: (props) => (
      <TentapEditor {...props} PageHost={WebViewHost} loadFontCss={loadFontCss} />
    ),
  };
}
