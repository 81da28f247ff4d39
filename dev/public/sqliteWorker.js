/** Runs SQLite on the browser's private file system, which only a worker can use synchronously. */
const poolPromise = import(new URL('sqlite/sqlite3.mjs', import.meta.url).href)
  .then(({ default: initializeSqlite }) => initializeSqlite())
  .then((sqlite) => sqlite.installOpfsSAHPoolVfs({ initialCapacity: 16 }));

const connections = [];

const methods = {
  open: (pool, path) => connections.push(new pool.OpfsSAHPoolDb(path)) - 1,
  close: (_pool, connectionId) => connections[connectionId].close(),
  run: (_pool, connectionId, sql, bind) => connections[connectionId].exec({ sql, bind }).changes(),
  getAll: (_pool, connectionId, sql, bind) =>
    connections[connectionId].exec({ sql, bind, rowMode: 'object', returnValue: 'resultRows' }),
  listPaths: (pool) => pool.getFileNames(),
  readFile: (pool, path) => pool.exportFile(path),
  writeFile: (pool, path, bytes) => pool.importDb(path, bytes),
  deleteFile: (pool, path) => pool.unlink(path),
  deleteAllFiles(pool) {
    connections.forEach((connection) => connection.close());
    pool.getFileNames().forEach((path) => pool.unlink(path));
  },
};

self.onmessage = async ({ data: { method, parameters }, ports: [port] }) => {
  try {
    port.postMessage({ result: await methods[method](await poolPromise, ...parameters) });
  } catch (error) {
    port.postMessage({ errorMessage: error.message });
  }
};
