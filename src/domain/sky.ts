import type { SkyPhase } from '../types/time';

export function getSkyPhase(timeMs: number): SkyPhase {
  const hour = new Date(timeMs).getHours();
  if (hour < 5 || hour >= 21) return 'night';
  if (hour < 8) return 'dawn';
  if (hour < 17) return 'day';
  return 'dusk';
}
