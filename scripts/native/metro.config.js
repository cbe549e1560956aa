const appConfig = require('../../metro.config');

module.exports = { ...appConfig, transformerPath: require.resolve('./metroTransformer') };
