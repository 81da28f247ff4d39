import type { EditorBridge } from '@10play/tentap-editor';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, type ReactNode } from 'react';
import type WebView from 'react-native-webview';

import { createFontCssLoader } from '../../src/services/editor/pageStyles';
import { TentapEditor, type PageHostProps } from '../../src/services/editor/TentapEditor';
import type { EditorService } from '../../src/types/services/editor';

import { readAssetBase64 } from './assets';

function runScript(frame: HTMLIFrameElement | null, source: string): void {
  const page = frame?.contentDocument;
  if (!page?.head) return;
  const script = page.createElement('script');
  script.textContent = source;
  page.head.appendChild(script).remove();
}

/** Sets the globals that tentap's `RichText` and the WebView give the page on a phone. */
function buildStartScript({ bridgeExtensions = [], disableColorHighlight }: EditorBridge): string {
  const configs = bridgeExtensions.map(({ name, config, extendConfig }) => [
    name,
    { optionsConfig: config, extendConfig },
  ]);
  const globals = {
    bridgeExtensionConfigMap: JSON.stringify(Object.fromEntries(configs)),
    disableColorHighlight,
    editable: true,
    contentInjected: true,
  };
  return `<script>
    Object.assign(window, ${JSON.stringify(globals)});
    window.ReactNativeWebView = { postMessage: (json) => parent.postMessage(json, '*') };
  </script>`;
}

function IframeHost({ editor, label, onMessage }: PageHostProps): ReactNode {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const { webviewRef, bridgeExtensions, customSource } = editor;
  const handleMessage = useEffectEvent(({ source, data }: MessageEvent) => {
    if (source !== frameRef.current?.contentWindow || typeof data !== 'string') return;
    onMessage(data);
    bridgeExtensions?.forEach((bridge) => bridge.onEditorMessage?.(JSON.parse(data), editor));
  });

  useEffect(() => {
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, []);

  useImperativeHandle(webviewRef, () => {
    const webView: Pick<WebView, 'injectJavaScript' | 'postMessage' | 'requestFocus'> = {
      injectJavaScript: (source) => runScript(frameRef.current, source),
      postMessage: (json) => frameRef.current?.contentWindow?.postMessage(json, '*'),
      requestFocus: () => frameRef.current?.focus(),
    };
    return webView as WebView;
  }, []);

  return (
    <iframe
      ref={frameRef}
      title={label}
      data-testid="editor-page"
      srcDoc={customSource?.replace('<title>', `${buildStartScript(editor)}<title>`)}
      style={{ flex: 1, minHeight: 0, border: 0 }}
    />
  );
}

/** The app's own editor page and bridges, in an iframe instead of a WebView. */
export function createPreviewEditor(): EditorService {
  const loadFontCss = createFontCssLoader(readAssetBase64);
  return {
    RichTextEditor: (props) => (
      <TentapEditor {...props} PageHost={IframeHost} loadFontCss={loadFontCss} />
    ),
  };
}
