/** Runs the real store, engine and database without React, with JavaScript timers frozen. */
import { setImmediate } from 'node:timers/promises';

import fc from 'fast-check';

import { MS_PER_SECOND } from '../../../src/constants/time';
import { getStore, type AppStore } from '../../../src/store/createStore';
import { selectIsPracticeActive, timerPreferencesChanged } from '../../../src/store/slices/timer';
import {
  pausePractice,
  resumePractice,
  startPractice,
  stopPractice,
} from '../../../src/store/thunks/timer';
import { exitProcess, type FakeDevice } from '../../fakes/device';
import { createTestDevice, readTable } from '../../testDevice';

type EventType =
  'play' | 'suspend' | 'pause' | 'resume' | 'startCall' | 'endCall' | 'stop' | 'kill';

interface TimerEvent {
  type: EventType;
  /** The time that passes during a `play`, `suspend` or `kill` event. */
  durationSec: number;
}

interface Scenario {
  minutes: number;
  startDelaySec: number;
  isPermissionGranted: boolean;
  events: TimerEvent[];
}

/** Appended to every scenario, so that its timer finishes. */
const FINAL_EVENTS: TimerEvent[] = [
  { type: 'endCall', durationSec: 0 },
  { type: 'resume', durationSec: 0 },
  { type: 'play', durationSec: 360 },
];

const eventArbitrary = fc.record({
  type: fc.oneof(
    { weight: 10, arbitrary: fc.constantFrom<EventType>('play', 'suspend') },
    {
      weight: 10,
      arbitrary: fc.constantFrom<EventType>('pause', 'resume', 'startCall', 'endCall'),
    },
    { weight: 2, arbitrary: fc.constantFrom<EventType>('kill', 'kill', 'stop') },
  ),
  // The second range ends close to the time at which a bell's notification is delivered.
  durationSec: fc.oneof(fc.integer({ min: 1, max: 130 }), fc.integer({ min: 58, max: 72 })),
});

const scenarioArbitrary: fc.Arbitrary<Scenario> = fc.record({
  minutes: fc.integer({ min: 1, max: 5 }),
  startDelaySec: fc.constantFrom(0, 5),
  isPermissionGranted: fc.boolean(),
  events: fc
    .array(eventArbitrary, { maxLength: 14, size: 'max' })
    .map((events) => [...events, ...FINAL_EVENTS]),
});

/** A reference model. Returns the practised seconds at each wall-clock second since Begin. */
function modelPractisedSeconds({ minutes, startDelaySec, events }: Scenario) {
  const practisedSeconds = [0 - startDelaySec];
  let state = 'running';
  for (const { type, durationSec } of events) {
    if (type === 'play' || type === 'suspend' || type === 'kill') {
      for (let second = 0; second < durationSec; second += 1) {
        const increment = state === 'running' ? 1 : 0;
        practisedSeconds.push(Math.min(practisedSeconds.at(-1) + increment, minutes * 60));
      }
    }
    if (type === 'stop' || type === 'kill') state = 'finished';
    if (type === 'pause' && state === 'running') state = 'paused';
    if (type === 'startCall' && state === 'running') state = 'interrupted';
    if (type === 'endCall' && state === 'interrupted') state = 'running';
    if (type === 'resume' && state !== 'finished') state = 'running';
  }
  return practisedSeconds;
}

async function launchStore(device: FakeDevice) {
  const store = getStore({ ...device });
  while (store.getState().startup.status === 'opening') await setImmediate();
  await setImmediate();
  return store;
}

/** Applies `event`, and returns the store of the process that runs afterwards. */
async function applyEvent(device: FakeDevice, store: AppStore, { type, durationSec }: TimerEvent) {
  const durationMs = durationSec * MS_PER_SECOND;
  if (type === 'kill') {
    exitProcess(device);
    device.clock.advance(durationMs);
    return launchStore(device);
  }
  if (type === 'play' || type === 'suspend') {
    device.lifecycle.setStatus('background');
    if (type === 'play') await device.audio.advancePlayback(durationMs);
    else device.clock.advance(durationMs);
    device.lifecycle.setStatus('active');
  }
  if (type === 'pause') store.dispatch(pausePractice('user'));
  if (type === 'resume') store.dispatch(resumePractice());
  if (type === 'stop') store.dispatch(stopPractice());
  if (type === 'startCall') device.audio.startCall();
  if (type === 'endCall') device.audio.endCall();
  await setImmediate();
  return store;
}

async function runScenario({ minutes, startDelaySec, isPermissionGranted, events }: Scenario) {
  const device = createTestDevice();
  const beginMs = device.clock.getNowMs();
  device.reminderScheduler.permissionStatus = isPermissionGranted ? 'granted' : 'denied';
  let store = await launchStore(device);
  store.dispatch(
    timerPreferencesChanged({ intervalBell: 'small_chime', intervalMinutes: 1, startDelaySec }),
  );
  const step = { series: 'main', number: 40 } as const;
  await store.dispatch(startPractice({ step, cycleNumber: 1, plannedSec: minutes * 60 }));
  await setImmediate();
  for (const event of events) store = await applyEvent(device, store, event);

  const bells = [...device.audio.playedBells, ...device.reminderScheduler.getDeliveredItems()];
  const result = {
    bellTimesSec: bells.map(({ timeMs }) => (timeMs - beginMs) / MS_PER_SECOND),
    sessions: await readTable(device, 'practiceSession'),
    isActive: selectIsPracticeActive(store.getState()),
    playerCount: device.audio.getPlayerCount(),
    pendingIds: await device.reminderScheduler.getPending(),
  };
  exitProcess(device);
  jest.clearAllTimers();
  return result;
}

test('random pauses, calls, suspensions and kills double no bell and lose or double no session', async () => {
  const property = fc.asyncProperty(scenarioArbitrary, async (scenario) => {
    const result = await runScenario(scenario);
    const practisedSeconds = modelPractisedSeconds(scenario);
    const actualSec = practisedSeconds.at(-1);
    const isCompleted = actualSec === scenario.minutes * 60;
    const wasKilled = scenario.events.some(({ type }) => type === 'kill');
    // One bell is due each practised minute, so the minute in which a bell rings identifies it.
    const bellMinutes = result.bellTimesSec.map((time) => Math.floor(practisedSeconds[time] / 60));

    expect(bellMinutes).toEqual([...new Set(bellMinutes)]);
    if (isCompleted && !wasKilled) expect(bellMinutes).toContain(scenario.minutes);
    expect(result).toMatchObject({
      sessions: actualSec < 30 ? [] : [{ actualSec, completed: Number(isCompleted) }],
      isActive: false,
      playerCount: 0,
      pendingIds: [],
    });
  });

  await fc.assert(property, { seed: 365, numRuns: 200 });
});
