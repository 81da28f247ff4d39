import { lightFormat } from 'date-fns/lightFormat';
import type { ReactNode } from 'react';

const OPAQUE_COLOR_PATTERN = /^rgb\(\d+, (?<green>\d+), \d+\)$/;
const SAMPLE_INSET = 10;

/** Black or white, whichever shows on the phone's background at the vertical position `y`. */
function getBarColor({ document, innerWidth }: Window, y: number): string {
  const greenValue = document
    .elementsFromPoint(innerWidth / 2, y)
    .map((element) => OPAQUE_COLOR_PATTERN.exec(getComputedStyle(element).backgroundColor))
    .find(Boolean)?.groups?.green;
  return Number(greenValue) < 128 ? '#fff' : '#1e1e1e';
}

interface SystemBarsProps {
  phoneWindow: Window;
  nowMs: number;
}

/** The status bar and the home indicator, drawn over the phone frame. */
export function SystemBars({ phoneWindow, nowMs }: SystemBarsProps): ReactNode {
  return (
    <div aria-hidden className="system-bars">
      <div className="status-bar" style={{ color: getBarColor(phoneWindow, SAMPLE_INSET) }}>
        {lightFormat(nowMs, 'HH:mm')}
        <svg width="52" height="12" fill="currentColor">
          <path d="M0 8h3v4H0zM5 6h3v6H5zM10 3h3v9h-3zM15 0h3v12h-3zM50 4h2v4h-2z" />
          <rect x="26" width="23" height="12" rx="3.5" />
        </svg>
      </div>
      <div
        className="home-indicator"
        style={{ background: getBarColor(phoneWindow, phoneWindow.innerHeight - SAMPLE_INSET) }}
      />
    </div>
  );
}
