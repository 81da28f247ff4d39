import type { ReactNode } from 'react';

import type { TimedNotification } from '../../test/fakes/reminderScheduler';
import type { PreviewDevice } from '../previewDevice';

const TIME_FORMAT = new Intl.DateTimeFormat('en-GB', {
  weekday: 'short',
  day: 'numeric',
  hour: '2-digit',
  minute: '2-digit',
});

interface NotificationControlsProps {
  device: PreviewDevice;
}

function formatNotification({ timeMs, title, body, channel, trigger }: TimedNotification): string {
  const details = `${trigger.type} trigger, sound: ${channel.sound ?? 'none'}`;
  return `${TIME_FORMAT.format(timeMs)} · ${title}: ${body} (${details})`;
}

export function NotificationControls({ device }: NotificationControlsProps): ReactNode {
  const { reminderScheduler: scheduler, widgets, system } = device;
  const isGranted = scheduler.permissionStatus === 'granted';
  const pendingItems = scheduler.getPendingItems();
  const deliveredItems = scheduler.getDeliveredItems().reverse();
  const entry = widgets.getCurrentEntry();

  function tapNotification(id: string): void {
    scheduler.tapNotification(id);
    system.lifecycle.setStatus('active');
  }

  function tapWidget(): void {
    widgets.tapWidget();
    system.lifecycle.setStatus('active');
  }

  return (
    <>
      <section>
        <h2>Notifications</h2>
        <p>Permission: {scheduler.permissionStatus}</p>
        <button onClick={() => scheduler.changePermissionInSettings(!isGranted)}>
          {isGranted ? 'Revoke permission' : 'Grant permission'}
        </button>
        <p>Delivered: {deliveredItems.length}</p>
        <ol aria-label="Delivered notifications">
          {deliveredItems.map((item) => (
            <li key={`${item.id}@${item.timeMs}`}>
              <button onClick={() => tapNotification(item.id)}>{formatNotification(item)}</button>
            </li>
          ))}
        </ol>
        <p>Pending: {pendingItems.length}</p>
        <ol aria-label="Pending notifications">
          {pendingItems.map((item) => (
            <li key={item.id}>{formatNotification(item)}</li>
          ))}
        </ol>
      </section>
      {entry && (
        <section>
          <h2>Widget</h2>
          <button onClick={tapWidget}>
            {entry.overline} · {entry.title}
          </button>
          <p>
            {entry.ring?.label ?? 'No ring'}, {entry.skyPhase} sky
          </p>
        </section>
      )}
    </>
  );
}
