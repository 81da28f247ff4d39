import type { AudioPlayer, AudioService, PlaybackStatus } from '../../types/services/audio';

interface KeepAliveOptions {
  /** The title of Android's media notification. */
  getTitle(): string;
  onPlaying(): void;
  onPaused(): void;
  onError(error: unknown): void;
}

interface KeepAlivePlayer {
  play(): void;
  pause(): void;
  /** Reports the current status, in case its event was lost while the app was suspended. */
  pollStatus(): void;
  release(): void;
}

/** Loops silence, which keeps the process running and its status events arriving when locked. */
export function createKeepAlivePlayer(
  audio: AudioService,
  { getTitle, onPlaying, onPaused, onError }: KeepAliveOptions,
): KeepAlivePlayer {
  let player: AudioPlayer | null = null;
  let isPlaying = false;
  let isServiceStarted = false;

  function releasePlayer(): void {
    player?.release();
    player = null;
    isPlaying = false;
    isServiceStarted = false;
  }

  function handleError(error: unknown): void {
    releasePlayer();
    onError(error);
  }

  function startService(): void {
    isServiceStarted = true;
    try {
      player?.startForegroundService(getTitle());
    } catch (error) {
      handleError(error);
    }
  }

  function handleStatus(status: PlaybackStatus): void {
    if (status === 'playing') {
      isPlaying = true;
      if (!isServiceStarted) startService();
      onPlaying();
    } else if (status === 'paused' && isPlaying) {
      isPlaying = false;
      onPaused();
    }
  }

  return {
    play() {
      try {
        player ??= audio.createPlayer({
          sound: 'silence',
          isLooping: true,
          onStatus: handleStatus,
          onError: handleError,
        });
        player.play();
      } catch (error) {
        // The player is kept: if a phone call is the cause, the system resumes it afterwards.
        onError(error);
      }
    },
    pause: () => player?.pause(),
    pollStatus() {
      if (player) handleStatus(player.getStatus());
    },
    release: releasePlayer,
  };
}
