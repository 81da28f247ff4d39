import type { PreviewSystem } from './system';
import { createFakeWidgets } from '../../test/fakes/widgets';

export function createPreviewWidgets(system: PreviewSystem): ReturnType<typeof createFakeWidgets> {
  return createFakeWidgets(system);
}
