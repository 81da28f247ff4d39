// SCAFFOLD
import type { ListenerContext } from '../types';

export function registerReminderListeners(_context: ListenerContext): void {}
