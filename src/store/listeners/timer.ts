// SCAFFOLD
import type { ListenerContext } from '../types';

export function registerTimerListeners(_context: ListenerContext): void {}
