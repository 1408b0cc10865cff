module.exports = require('../mobile-app/app.config');
