const { appVariant } = require('../app-config/variant');

module.exports = appVariant({
    name: 'Tapework Dev',
    slug: 'tapework-dev',
    appId: `${process.env.APP_ID ?? 'app.tapework'}.dev`,
    images: '../assets/images/dev',
});
