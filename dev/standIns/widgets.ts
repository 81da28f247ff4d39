import { createFakeWidgets } from '../../test/fakes/widgets';

import type { PreviewSystem } from './system';

export function createPreviewWidgets(system: PreviewSystem): ReturnType<typeof createFakeWidgets> {
  return createFakeWidgets(system);
}
