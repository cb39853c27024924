/** A Jest transform: a bundled database's asset id is its path, which `expoSqlite.ts` copies from. */
module.exports = { process: (_, file) => ({ code: `module.exports = ${JSON.stringify(file)};` }) };
