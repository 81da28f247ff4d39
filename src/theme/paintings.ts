import dawn from '../../assets/paintings/today-dawn.webp';
import day from '../../assets/paintings/today-day.webp';
import dusk from '../../assets/paintings/today-dusk.webp';
import night from '../../assets/paintings/today-night.webp';
import type { SkyPhase } from '../types/time';

export const PAINTINGS: Record<SkyPhase, number> = { dawn, day, dusk, night };
