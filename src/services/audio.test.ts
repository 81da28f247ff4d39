import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';

import { createAudio } from './audio';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

function createMockedPlayer() {
  const callNames: string[] = [];
  const nativePlayer = {
    loop: false,
    volume: 1,
    addListener: jest.fn((_name, _listener) => ({ remove: () => callNames.push('unsubscribe') })),
    pause: () => callNames.push('pause'),
    remove: () => callNames.push('remove'),
    release: () => callNames.push('release'),
    setActiveForLockScreen: jest.fn(),
  };
  (createAudioPlayer as jest.Mock).mockReturnValue(nativePlayer);
  const onStatus = jest.fn();
  const onError = jest.fn();
  const player = createAudio().createPlayer({ sound: 'rain', isLooping: true, onStatus, onError });
  const [, emitStatus] = nativePlayer.addListener.mock.calls[0];
  return { player, nativePlayer, callNames, emitStatus, onStatus, onError };
}

afterEach(() => jest.restoreAllMocks());

test('the session plays in silent mode and in the background, without mixing', async () => {
  await createAudio().configureSession();

  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'doNotMix',
  });
});

test('a player reports every 250 ms and keeps the session active', () => {
  createMockedPlayer();

  expect(createAudioPlayer).toHaveBeenCalledWith(expect.anything(), {
    updateInterval: 250,
    keepAudioSessionActive: true,
  });
});

test('looping and volume are set on the native player', () => {
  const { player, nativePlayer } = createMockedPlayer();
  player.setVolume(0.25);

  expect(nativePlayer).toMatchObject({ loop: true, volume: 0.25 });
});

test.each([
  ['playing', { playing: true, timeControlStatus: 'playing' }],
  ['paused', { playing: false, timeControlStatus: 'paused' }],
  ['buffering', { playing: false, timeControlStatus: 'waitingToPlayAtSpecifiedRate' }],
  ['finished', { playing: false, timeControlStatus: 'paused', didJustFinish: true }],
])('the status is %s for %j', (expectedStatus, nativeStatus) => {
  const { emitStatus, onStatus } = createMockedPlayer();
  emitStatus({ error: null, ...nativeStatus });

  expect(onStatus).toHaveBeenCalledWith(expectedStatus);
});

test('a playback error is not reported as a pause', () => {
  const { emitStatus, onStatus, onError } = createMockedPlayer();
  emitStatus({ playing: false, timeControlStatus: 'paused', error: 'Source error' });

  expect(onError).toHaveBeenCalledWith(new Error('Playback of rain failed: Source error'));
  expect(onStatus).not.toHaveBeenCalled();
});

test('Android starts the foreground service through lock-screen controls without seeking', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const { player, nativePlayer } = createMockedPlayer();
  player.startForegroundService('Practice');

  expect(nativePlayer.setActiveForLockScreen).toHaveBeenCalledWith(
    true,
    { title: 'Practice', artist: 'Daycairn' },
    { isLiveStream: true, showSeekBackward: false, showSeekForward: false },
  );
});

test('iOS gets no lock-screen controls', () => {
  const { player, nativePlayer } = createMockedPlayer();
  player.startForegroundService('Practice');

  expect(nativePlayer.setActiveForLockScreen).not.toHaveBeenCalled();
});

test('releasing unsubscribes first and frees the native player last', () => {
  const { player, callNames } = createMockedPlayer();
  player.release();

  expect(callNames).toEqual(['unsubscribe', 'pause', 'remove', 'release']);
});
