import { STATUS_INTERVAL_MS } from '../../constants/timer';
import type { AudioService, PlaybackStatus, SoundName } from '../../types/services/audio';
import { clamp } from '../../utils/numbers';

const FADE_DURATION_MS = 2000;
const GAIN_PER_STATUS = STATUS_INTERVAL_MS / FADE_DURATION_MS;

interface FadingPlayerOptions {
  sound: SoundName;
  /** A loop fades in. Any other sound starts at `volume`. */
  isLooping: boolean;
  volume: number;
  onError(error: unknown): void;
  onPlaying?(): void;
  onRelease?(): void;
}

export interface FadingPlayer {
  readonly sound: SoundName;
  isReleased(): boolean;
  /** Returns whether playback was started. A failure goes to `onError`. */
  play(): boolean;
  setVolume(volume: number): void;
  /** Fades out if the player is audible, then releases it. */
  stop(): void;
}

/**
 * Loads a single-use player, which releases itself when it finishes, fails or is interrupted.
 * Status events drive its fades, because Android stops JavaScript timers in the background.
 */
export function createFadingPlayer(
  audio: AudioService,
  options: FadingPlayerOptions,
): FadingPlayer {
  const { sound, isLooping } = options;
  let { volume } = options;
  let gain = isLooping ? 0 : 1;
  let phase: 'loading' | 'playing' | 'stopping' | 'released' = 'loading';
  const player = audio.createPlayer({
    sound,
    isLooping,
    onStatus: handleStatus,
    onError: handleError,
  });

  function releasePlayer(): void {
    phase = 'released';
    player.release();
    options.onRelease?.();
  }

  function handleError(error: unknown): void {
    releasePlayer();
    options.onError(error);
  }

  function changeGain(difference: number): void {
    const nextGain = clamp(gain + difference, 0, 1);
    if (nextGain !== gain) player.setVolume(volume * nextGain);
    gain = nextGain;
  }

  function handleStatus(status: PlaybackStatus): void {
    if (status === 'finished' || (status === 'paused' && phase !== 'loading')) {
      releasePlayer();
    } else if (status === 'playing' && phase === 'stopping') {
      changeGain(-GAIN_PER_STATUS);
      if (gain === 0) releasePlayer();
    } else if (status === 'playing') {
      phase = 'playing';
      changeGain(GAIN_PER_STATUS);
      options.onPlaying?.();
    }
  }

  return {
    sound,
    isReleased: () => phase === 'released',
    play() {
      if (phase === 'released') return false;
      try {
        player.setVolume(volume * gain);
        player.play();
        return true;
      } catch (error) {
        handleError(error);
        return false;
      }
    },
    setVolume(nextVolume) {
      volume = nextVolume;
      if (phase !== 'released') player.setVolume(volume * gain);
    },
    stop() {
      if (phase === 'playing') phase = 'stopping';
      else if (phase === 'loading') releasePlayer();
    },
  };
}
