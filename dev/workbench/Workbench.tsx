import { useEffect, useRef, useState, type ReactNode } from 'react';

import { SCENARIO_NAMES } from '../scenarios';

import { AudioControls } from './AudioControls';
import { NotificationControls } from './NotificationControls';
import { SystemBars } from './SystemBars';
import { SystemControls } from './SystemControls';

const POLL_INTERVAL_MS = 250;

interface WorkbenchProps {
  phoneUrl: string;
}

export function Workbench({ phoneUrl }: WorkbenchProps): ReactNode {
  const frameRef = useRef<HTMLIFrameElement>(null);
  // A new object on each poll renders the mutable state of the stand-ins again.
  const [{ phoneWindow }, setSnapshot] = useState<{ phoneWindow?: Window | null }>({});
  const device = phoneWindow?.previewDevice;

  useEffect(() => {
    const intervalId = setInterval(
      () => setSnapshot({ phoneWindow: frameRef.current?.contentWindow }),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(intervalId);
  }, []);

  return (
    <main className="workbench">
      <div className="phone-frame">
        <iframe ref={frameRef} title="Daycairn" src={phoneUrl} />
        {device && <SystemBars phoneWindow={phoneWindow} nowMs={device.clock.getNowMs()} />}
      </div>
      <aside>
        <h1>Daycairn preview</h1>
        {device && (
          <>
            <SystemControls system={device.system} />
            <AudioControls device={device} />
            <NotificationControls device={device} />
          </>
        )}
        <section>
          <h2>Replace the data with a sample</h2>
          {SCENARIO_NAMES.map((name) => (
            <a key={name} href={`/?scenario=${name}`}>
              {name}
            </a>
          ))}
        </section>
        <p>
          The preview’s database is <strong>not encrypted</strong>, so write nothing private here.
          It survives a reload, and only one browser tab can open it at a time.
        </p>
      </aside>
    </main>
  );
}
