const { createMetroConfig } = require('../metroConfig');

module.exports = createMetroConfig(__dirname);
