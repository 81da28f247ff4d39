import { useEffect, useMemo } from 'react';

import { useServices } from '../contexts/ServicesContext';
import { useToast } from '../contexts/ToastContext';
import { createSoundPreview, type SoundPreview } from '../usecases/timer/soundPreview';

/** A preview player that stops when the component unmounts. */
export function useSoundPreview(): SoundPreview {
  const services = useServices();
  const { showError } = useToast();
  const preview = useMemo(
    () => createSoundPreview(services, () => showError({ code: 'audioFailed' })),
    [services, showError],
  );

  useEffect(() => preview.stop, [preview]);

  return preview;
}
