module.exports = require('../project-config').buildAppConfig({ platforms: ['ios', 'android'] });
