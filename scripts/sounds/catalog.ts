import { renderBell } from './bells/bell';
import { GONG, HOURLY_CHIME, SINGING_BOWL, SMALL_CHIME, TEMPLE_BELL } from './bells/models';
import type { RenderContext, Signal } from './dsp/types';
import { renderBirds } from './loops/birds';
import { renderRain } from './loops/rain';
import { renderStream } from './loops/stream';
import { renderWind } from './loops/wind';

export interface SoundDefinition {
  name: string;
  seed: number;
  sampleRate: number;
  durationSec: number;
  /** `null` skips normalization. */
  targetLufs: number | null;
  renderChannels: (context: RenderContext) => readonly Signal[];
}

const BELL_LUFS = -22;
const LOOP_LUFS = -27;

/** Each sample rate is just high enough for the sound's spectrum, to allow longer files. */
export const SOUNDS: readonly SoundDefinition[] = [
  {
    name: 'singing_bowl',
    seed: 1,
    sampleRate: 24000,
    durationSec: 24,
    targetLufs: BELL_LUFS,
    renderChannels: (context) => [renderBell(context, SINGING_BOWL)],
  },
  {
    name: 'temple_bell',
    seed: 12,
    sampleRate: 24000,
    durationSec: 22,
    targetLufs: BELL_LUFS,
    renderChannels: (context) => [renderBell(context, TEMPLE_BELL)],
  },
  {
    name: 'small_chime',
    seed: 3,
    sampleRate: 32000,
    durationSec: 9,
    targetLufs: BELL_LUFS,
    renderChannels: (context) => [renderBell(context, SMALL_CHIME)],
  },
  {
    name: 'gong',
    seed: 4,
    sampleRate: 24000,
    durationSec: 23,
    targetLufs: BELL_LUFS,
    renderChannels: (context) => [renderBell(context, GONG)],
  },
  {
    name: 'hourly_chime',
    seed: 5,
    sampleRate: 32000,
    durationSec: 4,
    targetLufs: BELL_LUFS,
    renderChannels: (context) => [renderBell(context, HOURLY_CHIME)],
  },
  {
    name: 'wind',
    seed: 6,
    sampleRate: 11025,
    durationSec: 56,
    targetLufs: LOOP_LUFS,
    renderChannels: renderWind,
  },
  {
    name: 'stream',
    seed: 7,
    sampleRate: 22050,
    durationSec: 32,
    targetLufs: LOOP_LUFS,
    renderChannels: renderStream,
  },
  {
    name: 'rain',
    seed: 8,
    sampleRate: 24000,
    durationSec: 32,
    targetLufs: LOOP_LUFS,
    renderChannels: renderRain,
  },
  {
    name: 'birds',
    seed: 9,
    sampleRate: 16000,
    durationSec: 75,
    targetLufs: LOOP_LUFS,
    renderChannels: renderBirds,
  },
  {
    name: 'silence',
    seed: 0,
    sampleRate: 8000,
    durationSec: 30,
    targetLufs: null,
    renderChannels: ({ sampleCount }) => [new Float64Array(sampleCount)],
  },
];
