module.exports = require('../createDevAppConfig')('tv');
