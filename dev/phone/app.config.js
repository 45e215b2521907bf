module.exports = require('../createDevAppConfig')('phone');
