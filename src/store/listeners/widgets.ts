// SCAFFOLD
import type { ListenerContext } from '../types';

export function registerWidgetListeners(_context: ListenerContext): void {}
