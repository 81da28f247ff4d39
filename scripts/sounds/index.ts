import { SOUNDS, type SoundDefinition } from './catalog';
import { normalizeLoudness } from './dsp/loudness';
import { createRandom } from './dsp/random';
import type { AudioClip } from './dsp/types';
import { getSoundPath, writeSoundFile } from './soundFile';

function renderSound(sound: SoundDefinition): AudioClip {
  const { seed, sampleRate, durationSec, targetLufs, renderChannels } = sound;
  const sampleCount = Math.round(durationSec * sampleRate);
  const channels = renderChannels({ sampleRate, sampleCount, random: createRandom(seed) });
  const clip = { sampleRate, channels };
  return targetLufs === null ? clip : normalizeLoudness(clip, targetLufs);
}

function getSound(name: string): SoundDefinition {
  const sound = SOUNDS.find((candidate) => candidate.name === name);
  if (!sound) {
    const validNames = SOUNDS.map((candidate) => candidate.name).join(', ');
    throw new RangeError(`Unknown sound name "${name}"; expected one of: ${validNames}.`);
  }
  return sound;
}

const requestedNames = process.argv.slice(2);
const sounds = requestedNames.length > 0 ? requestedNames.map(getSound) : SOUNDS;
for (const sound of sounds) {
  writeSoundFile(sound.name, renderSound(sound));
  console.log(`Wrote ${getSoundPath(sound.name)}`);
}
