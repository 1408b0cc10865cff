module.exports = require('../mobile-app/babel.config');
