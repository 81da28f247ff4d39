import type { ReactNode } from 'react';

import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '../../src/constants/time';
import type { PreviewSystem } from '../standIns/system';

const CLOCK_OFFSETS_MS = {
  '+1 min': MS_PER_MINUTE,
  '+1 hour': MS_PER_HOUR,
  '+1 day': MS_PER_DAY,
  '−1 day': -MS_PER_DAY,
};

interface SystemControlsProps {
  system: PreviewSystem;
}

export function SystemControls({ system }: SystemControlsProps): ReactNode {
  const { clock, lifecycle, pendingPrompt } = system;
  const isActive = lifecycle.getStatus() === 'active';
  const now = new Date(clock.getNowMs());

  return (
    <>
      {pendingPrompt && (
        <section role="alertdialog" aria-label="System prompt">
          <h2>The phone asks</h2>
          <p>{pendingPrompt.message}</p>
          <button onClick={() => pendingPrompt.answer(true)}>Accept</button>
          <button onClick={() => pendingPrompt.answer(false)}>Refuse</button>
        </section>
      )}
      <section>
        <h2>Clock</h2>
        <p>{now.toLocaleString('en-GB', { dateStyle: 'full', timeStyle: 'short' })}</p>
        {Object.entries(CLOCK_OFFSETS_MS).map(([label, offsetMs]) => (
          <button key={label} onClick={() => clock.advance(offsetMs)}>
            {label}
          </button>
        ))}
      </section>
      <section>
        <h2>App</h2>
        <button onClick={() => lifecycle.setStatus(isActive ? 'background' : 'active')}>
          {isActive ? 'Send to background' : 'Bring to foreground'}
        </button>
        <button onClick={() => lifecycle.reload()}>Kill and launch</button>
      </section>
    </>
  );
}
