import type { ReactNode } from 'react';

import type { PreviewDevice } from '../previewDevice';

interface AudioControlsProps {
  device: PreviewDevice;
}

export function AudioControls({ device: { audio } }: AudioControlsProps): ReactNode {
  return (
    <section>
      <h2>Audio</h2>
      {audio.isCallActive() ? (
        <button onClick={audio.endCall}>End the phone call</button>
      ) : (
        <button onClick={audio.startCall}>Start a phone call</button>
      )}
    </section>
  );
}
