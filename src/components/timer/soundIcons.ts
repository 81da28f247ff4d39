import type { BackgroundSound } from '../../types/timer';
import type { IconName } from '../common/Icon';

/** The filled icons. Each has an `-outline` variant. */
export const SOUND_ICONS = {
  none: 'volume-mute',
  wind: 'leaf',
  stream: 'water',
  rain: 'rainy',
  birds: 'musical-notes',
} as const satisfies Record<BackgroundSound, IconName>;
