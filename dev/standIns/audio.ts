import { Asset } from 'expo-asset';

import { STATUS_INTERVAL_MS } from '../../src/constants/timer';
import { SOUND_ASSETS } from '../../src/services/soundAssets';
import type {
  AudioPlayer,
  AudioPlayerOptions,
  AudioService,
  PlaybackStatus,
} from '../../src/types/services/audio';

interface PreviewAudio extends AudioService {
  isCallActive(): boolean;
  startCall(): void;
  endCall(): void;
}

function getPlaybackStatus(element: HTMLAudioElement): PlaybackStatus {
  if (element.ended) return 'finished';
  if (element.paused) return 'paused';
  return element.readyState < element.HAVE_FUTURE_DATA ? 'buffering' : 'playing';
}

function playElement(element: HTMLAudioElement): void {
  element.play().catch((error: DOMException) => {
    // `AbortError` only reports a `pause` call before playback began.
    if (error.name !== 'AbortError') element.dispatchEvent(new ErrorEvent('error', { error }));
  });
}

/** Plays through the browser's audio elements. A simulated phone call behaves as on iOS. */
export function createPreviewAudio(shutdownSignal: AbortSignal): PreviewAudio {
  const elements = new Set<HTMLAudioElement>();
  let interruptedElements: HTMLAudioElement[] = [];
  let isCallActive = false;

  function createPlayer({ sound, isLooping, onStatus, onError }: AudioPlayerOptions): AudioPlayer {
    shutdownSignal.throwIfAborted();
    const element = new Audio(Asset.fromModule(SOUND_ASSETS[sound]).uri);
    const listenerController = new AbortController();
    const { signal } = listenerController;
    const emitStatus = (): void => onStatus(getPlaybackStatus(element));
    const intervalId = setInterval(() => {
      if (!element.paused) emitStatus();
    }, STATUS_INTERVAL_MS);

    element.loop = isLooping;
    element.addEventListener('playing', emitStatus, { signal });
    element.addEventListener('pause', emitStatus, { signal });
    element.addEventListener('error', (event) => onError(event.error ?? element.error), { signal });
    elements.add(element);

    const player: AudioPlayer = {
      play() {
        if (isCallActive) throw new Error('The audio session cannot be activated during a call');
        playElement(element);
      },
      pause: () => element.pause(),
      getStatus: () => getPlaybackStatus(element),
      setVolume(volume) {
        element.volume = volume;
      },
      startForegroundService: () => undefined,
      release() {
        clearInterval(intervalId);
        listenerController.abort();
        elements.delete(element);
        element.pause();
        // Loading without a source closes the element's connection to the development server.
        element.removeAttribute('src');
        element.load();
      },
    };
    shutdownSignal.addEventListener('abort', player.release, { signal });
    return player;
  }

  return {
    configureSession: async () => undefined,
    createPlayer,
    isCallActive: () => isCallActive,
    startCall() {
      isCallActive = true;
      interruptedElements = [...elements].filter((element) => !element.paused);
      interruptedElements.forEach((element) => element.pause());
    },
    endCall() {
      isCallActive = false;
      interruptedElements.filter((element) => elements.has(element)).forEach(playElement);
    },
  };
}
