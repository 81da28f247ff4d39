// SCAFFOLD
/** Follows taps on notifications and widgets. */
export function useExternalNavigation(): void {}
