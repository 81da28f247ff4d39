// SCAFFOLD
import type { ListenerContext } from '../types';

export function registerDeletedEntryListeners(_context: ListenerContext): void {}
