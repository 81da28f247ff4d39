import { setImmediate } from 'node:timers/promises';

import { STATUS_INTERVAL_MS } from '../../src/constants/timer';
import type {
  AudioPlayer,
  AudioPlayerOptions,
  PlaybackStatus,
  SoundName,
} from '../../src/types/services/audio';

import type { FakeSystem } from './system';

/** The length of the longest bell file. */
const BELL_DURATION_MS = 24_000;
/** How long Android plays in the background without a foreground service. */
const BACKGROUND_PLAYBACK_LIMIT_MS = 180_000;

interface FakePlayer extends AudioPlayerOptions {
  status: PlaybackStatus;
  volume: number;
  positionMs: number;
  isInterrupted: boolean;
  hasForegroundService: boolean;
}

/** Players whose status events are asynchronous and independent of JavaScript timers. */
export function createFakeAudio({ clock, lifecycle }: FakeSystem) {
  const players = new Set<FakePlayer>();
  let isSessionConfigured = false;
  let isCallActive = false;
  let backgroundDurationMs = 0;

  const listPlayingPlayers = () => [...players].filter(({ status }) => status === 'playing');

  function setStatus(player: FakePlayer, status: PlaybackStatus) {
    player.status = status;
    queueMicrotask(() => {
      if (players.has(player) && !audio.areEventsDropped) player.onStatus(status);
    });
  }

  function isPlaybackAllowed() {
    if (lifecycle.getStatus() !== 'background') return true;
    const hasService = [...players].some((player) => player.hasForegroundService);
    return (
      isSessionConfigured && (hasService || backgroundDurationMs < BACKGROUND_PLAYBACK_LIMIT_MS)
    );
  }

  function advancePlayer(player: FakePlayer) {
    player.positionMs += STATUS_INTERVAL_MS;
    const hasFinished = !player.isLooping && player.positionMs >= BELL_DURATION_MS;
    if (!isPlaybackAllowed()) setStatus(player, 'paused');
    else setStatus(player, hasFinished ? 'finished' : 'playing');
  }

  function createPlayer(options: AudioPlayerOptions): AudioPlayer {
    const player: FakePlayer = {
      ...options,
      status: 'paused',
      volume: 1,
      positionMs: 0,
      isInterrupted: false,
      hasForegroundService: false,
    };
    players.add(player);
    // A loading player reports `paused`, even after a call to `play`.
    setStatus(player, 'paused');

    function getLivePlayer() {
      if (!players.has(player)) throw new Error(`The ${player.sound} player was released`);
      return player;
    }

    return {
      play() {
        const { sound, isLooping } = getLivePlayer();
        if (audio.playError) throw audio.playError;
        if (isCallActive && !audio.canPlayDuringCall) throw new Error('Session activation failed');
        if (!isLooping) audio.playedBells.push({ sound, timeMs: clock.getNowMs() });
        if (player.status !== 'playing') setStatus(player, 'playing');
      },
      pause() {
        if (getLivePlayer().status === 'playing') setStatus(player, 'paused');
      },
      getStatus: () => getLivePlayer().status,
      setVolume(volume) {
        getLivePlayer().volume = volume;
      },
      startForegroundService() {
        getLivePlayer().hasForegroundService = true;
      },
      release: () => void players.delete(getLivePlayer()),
    };
  }

  const audio = {
    playedBells: [] as { sound: SoundName; timeMs: number }[],
    /** While set, `play` throws it. */
    playError: null as Error | null,
    /** Android plays although the audio focus is refused; iOS throws. */
    canPlayDuringCall: true,
    /** While set, no status event reaches the app, as when it is suspended. */
    areEventsDropped: false,
    async configureSession() {
      isSessionConfigured = true;
    },
    createPlayer,
    getPlayerCount: () => players.size,
    /** The volume of each playing sound other than the silent loop. */
    getAudibleSounds: () =>
      Object.fromEntries(
        listPlayingPlayers()
          .filter(({ sound }) => sound !== 'silence')
          .map(({ sound, volume }) => [sound, volume]),
      ),
    /** Advances the clock and sends the periodic status events. JavaScript timers do not run. */
    async advancePlayback(durationMs: number) {
      for (let playedMs = 0; playedMs < durationMs; playedMs += STATUS_INTERVAL_MS) {
        clock.advance(STATUS_INTERVAL_MS);
        const isInBackground = lifecycle.getStatus() === 'background';
        backgroundDurationMs = isInBackground ? backgroundDurationMs + STATUS_INTERVAL_MS : 0;
        listPlayingPlayers().forEach(advancePlayer);
        await setImmediate();
      }
    },
    startCall() {
      isCallActive = true;
      for (const player of listPlayingPlayers()) {
        player.isInterrupted = true;
        setStatus(player, 'paused');
      }
    },
    /** Resumes every player that the call paused, even one that the app has paused since. */
    endCall() {
      isCallActive = false;
      for (const player of players) {
        if (player.isInterrupted) setStatus(player, 'playing');
        player.isInterrupted = false;
      }
    },
    failPlayers(error: Error) {
      for (const player of players) {
        player.status = 'paused';
        player.onError(error);
      }
    },
    handleProcessExit() {
      players.clear();
      isSessionConfigured = false;
    },
  };
  return audio;
}
