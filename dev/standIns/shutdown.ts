/** Copies an asynchronous `service`. The copy's methods reject once `shutdownSignal` is aborted. */
export function rejectAfterShutdown<Service extends object>(
  service: Service,
  shutdownSignal: AbortSignal,
): Service {
  const members = Object.entries(service).map(([name, member]) => {
    async function callMethod(...parameters: unknown[]): Promise<unknown> {
      shutdownSignal.throwIfAborted();
      return member(...parameters);
    }

    return [name, typeof member === 'function' ? callMethod : member];
  });
  return Object.fromEntries(members);
}
