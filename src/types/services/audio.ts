import type { BackgroundSound, Bell } from '../timer';

export type SoundName = Bell | Exclude<BackgroundSound, 'none'> | 'silence';

/** An interruption has no status of its own: it is `paused`. So is a player that is loading. */
export type PlaybackStatus = 'playing' | 'buffering' | 'paused' | 'finished';

export interface AudioPlayerOptions {
  sound: SoundName;
  isLooping: boolean;
  /** A native event: on each change, and every `STATUS_INTERVAL_MS` during playback. */
  onStatus(status: PlaybackStatus): void;
  /** Loading or playback failed, and the player is unusable. */
  onError(error: unknown): void;
}

export interface AudioPlayer {
  /** Throws on iOS when the audio session cannot be activated, as during a phone call. */
  play(): void;
  /** Does not prevent the system from resuming a player that an interruption paused. */
  pause(): void;
  getStatus(): PlaybackStatus;
  /** `volume` is from 0 to 1. */
  setVolume(volume: number): void;
  /** Without this service, Android stops background audio after about 3 minutes. */
  startForegroundService(title: string): void;
  /** Stops playback, events and the service. No method may be called afterwards. */
  release(): void;
}

export interface AudioService {
  /** Allows playback in silent mode and in the background. Await it before `play`. */
  configureSession(): Promise<void>;
  createPlayer(options: AudioPlayerOptions): AudioPlayer;
}
