/** `/` is the workbench. Its phone frame loads `/?phone`, which runs the app alone. */
import { createRoot } from 'react-dom/client';

import { App } from '../App';
import { createPreviewDevice } from './previewDevice';
import { loadScenario } from './scenarios';
import { Workbench } from './workbench/Workbench';

const root = createRoot(document.getElementById('root') as HTMLElement);
const parameters = new URLSearchParams(location.search);

async function startPhone(): Promise<void> {
  document.body.className = 'phone';
  const device = createPreviewDevice();
  const scenarioName = parameters.get('scenario');
  if (scenarioName) await loadScenario(device, scenarioName, parameters.get('time'));
  window.previewDevice = device;
  root.render(<App services={device} />);
}

// Both pages drop `scenario` from their address, so that a reload keeps the data.
if (parameters.has('phone')) {
  history.replaceState(null, '', '/?phone');
  startPhone().catch((error: unknown) => root.render(<p role="alert">{String(error)}</p>));
} else {
  history.replaceState(null, '', '/');
  root.render(<Workbench phoneUrl={`/?phone&${parameters}`} />);
}
