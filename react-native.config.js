module.exports = { iosAssets: ['./assets/fonts'] };
