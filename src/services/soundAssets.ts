import birds from '../../assets/sounds/birds.wav';
import gong from '../../assets/sounds/gong.wav';
import rain from '../../assets/sounds/rain.wav';
import silence from '../../assets/sounds/silence.wav';
import singingBowl from '../../assets/sounds/singing_bowl.wav';
import smallChime from '../../assets/sounds/small_chime.wav';
import stream from '../../assets/sounds/stream.wav';
import templeBell from '../../assets/sounds/temple_bell.wav';
import wind from '../../assets/sounds/wind.wav';
import type { SoundName } from '../types/services/audio';

export const SOUND_ASSETS: Record<SoundName, number> = {
  singing_bowl: singingBowl,
  temple_bell: templeBell,
  small_chime: smallChime,
  gong,
  wind,
  stream,
  rain,
  birds,
  silence,
};
