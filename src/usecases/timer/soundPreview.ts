import type { Services } from '../../types/services';
import type { SoundName } from '../../types/services/audio';
import type { Bell, SoundSettings } from '../../types/timer';

import { createFadingPlayer, type FadingPlayer } from './fadingPlayer';

const LOOP_PREVIEW_DURATION_MS = 8000;

export interface SoundPreview {
  playBell(bell: Bell | null): void;
  playBackground(settings: SoundSettings): void;
  stop(): void;
}

/** Plays one chosen sound at a time: a bell to its end, or a loop for a few seconds. */
export function createSoundPreview(
  { audio, clock }: Pick<Services, 'audio' | 'clock'>,
  onError: (error: unknown) => void,
): SoundPreview {
  let currentPlayer: FadingPlayer | null = null;
  let loopEndMs = 0;

  function stopPreview(): void {
    currentPlayer?.stop();
    currentPlayer = null;
  }

  async function playSound(sound: SoundName, isLooping: boolean, volume: number): Promise<void> {
    stopPreview();
    const player = createFadingPlayer(audio, {
      sound,
      isLooping,
      volume,
      onError,
      onPlaying() {
        if (isLooping && clock.getMonotonicMs() >= loopEndMs) stopPreview();
      },
    });
    currentPlayer = player;
    await audio.configureSession();
    player.play();
  }

  function handleError(error: unknown): void {
    stopPreview();
    onError(error);
  }

  return {
    playBell(bell) {
      if (bell) playSound(bell, false, 1).catch(handleError);
      else stopPreview();
    },
    playBackground({ sound, volume }) {
      loopEndMs = clock.getMonotonicMs() + LOOP_PREVIEW_DURATION_MS;
      if (sound === 'none') {
        stopPreview();
      } else if (currentPlayer?.sound === sound && !currentPlayer.isReleased()) {
        currentPlayer.setVolume(volume);
      } else {
        playSound(sound, true, volume).catch(handleError);
      }
    },
    stop: stopPreview,
  };
}
