/** `/` is the workbench. Its phone frame loads `/?phone`, which runs the app alone. */
import { clearAllListeners } from '@reduxjs/toolkit';
import { flushSync } from 'react-dom';
import { createRoot } from 'react-dom/client';

import { App } from '../App';
import { getStore } from '../src/store/createStore';

import { createPreviewDevice } from './previewDevice';
import { loadScenario } from './scenarios';
import { Workbench } from './workbench/Workbench';

const root = createRoot(document.getElementById('root') as HTMLElement);
const parameters = new URLSearchParams(location.search);
let shutdownController: AbortController | undefined;

async function startPhone(scenarioName: string | null, time: string | null): Promise<void> {
  shutdownController?.abort();
  flushSync(() => root.render(null));

  shutdownController = new AbortController();
  const device = createPreviewDevice(shutdownController.signal);
  if (scenarioName) await loadScenario(device, scenarioName, time);
  // The listeners of a replaced phone's store would reset the language that both phones share.
  shutdownController.signal.onabort = () => getStore(device).dispatch(clearAllListeners());
  window.previewDevice = device;
  root.render(<App services={device} />);
}

// Both pages drop `scenario` from their address, so that a reload keeps the data.
if (parameters.has('phone')) {
  history.replaceState(null, '', '/?phone');
  document.body.className = 'phone';
  window.startPhone = startPhone;
  startPhone(parameters.get('scenario'), parameters.get('time')).catch((error: unknown) =>
    root.render(<p role="alert">{String(error)}</p>),
  );
} else {
  history.replaceState(null, '', '/');
  root.render(<Workbench phoneUrl={`/?phone&${parameters}`} />);
}
