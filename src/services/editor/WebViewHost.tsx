import { RichText } from '@10play/tentap-editor';
import { useState, type ReactNode } from 'react';

import type { PageHostProps } from './TentapEditor';

export function WebViewHost({ editor, onMessage }: PageHostProps): ReactNode {
  const [restartCount, setRestartCount] = useState(0);
  const restartPage = (): void => setRestartCount((count) => count + 1);

  return (
    <RichText
      key={restartCount}
      editor={editor}
      exclusivelyUseCustomOnMessage={false}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      // A URL outside the whitelist would be opened in the browser instead of being refused.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
      // Android would apply the system's text scale a second time.
      textZoom={100}
      // Either system may end the page's process while the app is in the background.
      onContentProcessDidTerminate={restartPage}
      onRenderProcessGone={restartPage}
    />
  );
}
