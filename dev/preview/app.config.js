module.exports = require('../project-config').buildAppConfig({ platforms: ['web'] });
