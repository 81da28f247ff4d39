// SCAFFOLD
import type { ListenerContext } from '../types';

export function registerExportListeners(_context: ListenerContext): void {}
