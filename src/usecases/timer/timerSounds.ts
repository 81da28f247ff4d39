import type { AudioService, SoundName } from '../../types/services/audio';
import type { Bell, SoundSettings } from '../../types/timer';

import { createFadingPlayer, type FadingPlayer } from './fadingPlayer';

interface TimerSoundsOptions {
  onError(error: unknown): void;
  onPlayerReleased(): void;
}

interface TimerSounds {
  /** Cross-fades to `settings.sound`. */
  setBackground(settings: SoundSettings): void;
  /** Loads the next bell, so that it starts without delay. `null` unloads it. */
  preloadBell(bell: Bell | null): void;
  /** Returns whether playback was started. */
  playBell(bell: Bell): boolean;
  stopAll(): void;
  hasPlayers(): boolean;
}

/** The audible players of a practice: its background sound and its bells. */
export function createTimerSounds(
  audio: AudioService,
  { onError, onPlayerReleased }: TimerSoundsOptions,
): TimerSounds {
  const players = new Set<FadingPlayer>();
  let backgroundPlayer: FadingPlayer | null = null;
  let preloadedPlayer: FadingPlayer | null = null;

  function loadPlayer(sound: SoundName, isLooping: boolean, volume: number): FadingPlayer | null {
    try {
      const player = createFadingPlayer(audio, {
        sound,
        isLooping,
        volume,
        onError,
        onRelease() {
          players.delete(player);
          onPlayerReleased();
        },
      });
      players.add(player);
      return player;
    } catch (error) {
      onError(error);
      return null;
    }
  }

  function preloadBell(bell: Bell | null): void {
    if (preloadedPlayer?.sound === bell && !preloadedPlayer.isReleased()) return;
    preloadedPlayer?.stop();
    preloadedPlayer = bell && loadPlayer(bell, false, 1);
  }

  return {
    setBackground({ sound, volume }) {
      if (backgroundPlayer?.sound === sound && !backgroundPlayer.isReleased()) {
        backgroundPlayer.setVolume(volume);
        return;
      }
      backgroundPlayer?.stop();
      backgroundPlayer = sound === 'none' ? null : loadPlayer(sound, true, volume);
      backgroundPlayer?.play();
    },
    preloadBell,
    playBell(bell) {
      if (preloadedPlayer?.sound !== bell) preloadBell(bell);
      const player = preloadedPlayer;
      preloadedPlayer = null;
      return player?.play() ?? false;
    },
    stopAll: () => players.forEach((player) => player.stop()),
    hasPlayers: () => players.size > 0,
  };
}
