const { appVariant } = require('./app-config/variant');

module.exports = appVariant({
    name: 'Tapework',
    slug: 'tapework',
    appId: process.env.APP_ID ?? 'app.tapework',
    images: './assets/images/release',
    routes: 'src/routes',
});
