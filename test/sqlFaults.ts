import type { FakeDevice } from './fakes/device';

interface SqlFault {
  /** Limits the fault to statements that contain this text. */
  sqlFragment?: string;
  /** Limits the fault to databases whose path contains this text. */
  pathFragment?: string;
  message?: string;
}

/** Makes statements throw until `removeSqlFault`: by default all of them, as on a full disk. */
export function injectSqlFault(device: FakeDevice, fault: SqlFault = {}) {
  const { sqlFragment = '', pathFragment = '', message = 'database or disk is full' } = fault;
  device.sqlite.beforeStatement = (source, path) => {
    if (source.includes(sqlFragment) && path.includes(pathFragment)) throw new Error(message);
  };
}

export function removeSqlFault(device: FakeDevice) {
  device.sqlite.beforeStatement = () => undefined;
}
