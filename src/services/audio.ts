import { createAudioPlayer, setAudioModeAsync, type AudioStatus } from 'expo-audio';
import { Platform } from 'react-native';

import { APP_NAME } from '../constants/app';
import { STATUS_INTERVAL_MS } from '../constants/timer';
import type {
  AudioPlayer,
  AudioPlayerOptions,
  AudioService,
  PlaybackStatus,
} from '../types/services/audio';

import { SOUND_ASSETS } from './soundAssets';

/** `playing` is also false while iOS buffers, so only `timeControlStatus` identifies a pause. */
function toPlaybackStatus(status: AudioStatus): PlaybackStatus {
  if (status.didJustFinish) return 'finished';
  if (status.playing) return 'playing';
  return status.timeControlStatus === 'paused' ? 'paused' : 'buffering';
}

function createPlayer({ sound, isLooping, onStatus, onError }: AudioPlayerOptions): AudioPlayer {
  const player = createAudioPlayer(SOUND_ASSETS[sound], {
    updateInterval: STATUS_INTERVAL_MS,
    keepAudioSessionActive: true,
  });
  player.loop = isLooping;
  const subscription = player.addListener('playbackStatusUpdate', (status) => {
    if (status.error) onError(new Error(`Playback of ${sound} failed: ${status.error}`));
    else onStatus(toPlaybackStatus(status));
  });

  return {
    play: () => player.play(),
    pause: () => player.pause(),
    getStatus: () => toPlaybackStatus(player.currentStatus),
    setVolume(volume) {
      player.volume = volume;
    },
    startForegroundService(title) {
      // iOS needs no service, and adds its lock-screen handlers again on each activation.
      if (Platform.OS !== 'android') return;
      player.setActiveForLockScreen(
        true,
        { title, artist: APP_NAME },
        { isLiveStream: true, showSeekBackward: false, showSeekForward: false },
      );
    },
    release() {
      subscription.remove();
      // On Android `pause` abandons the audio focus, and `remove` deregisters the player.
      player.pause();
      player.remove();
      player.release();
    },
  };
}

export function createAudio(): AudioService {
  return {
    configureSession: () =>
      setAudioModeAsync({
        playsInSilentMode: true,
        shouldPlayInBackground: true,
        interruptionMode: 'doNotMix',
      }),
    createPlayer,
  };
}
