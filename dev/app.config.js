const config = require('../app.config');

module.exports = { ...config, experiments: { ...config.experiments, typedRoutes: false } };
