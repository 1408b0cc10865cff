const { createMetroConfig } = require('../mobile-app/createMetro.config');

module.exports = createMetroConfig(__dirname);
