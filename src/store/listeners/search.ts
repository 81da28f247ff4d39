// SCAFFOLD
import type { ListenerContext } from '../types';

export function registerSearchListeners(_context: ListenerContext): void {}
