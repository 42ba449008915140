module.exports = require('../project-config').buildMetroConfig(__dirname);
