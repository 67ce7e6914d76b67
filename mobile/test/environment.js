const { testEnvironment } = require('jest-expo/jest-preset');

// Node frees the heap before a normal exit, which can exceed the 500 ms that Jest gives a worker.
// `process.exit` skips that step. An open handle prevents `beforeExit`, so Jest still reports it.
process.once('beforeExit', () => process.exit());

module.exports = require(testEnvironment);
