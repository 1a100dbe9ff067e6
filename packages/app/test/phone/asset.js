// To the app, an asset is a number in Metro's registry.
module.exports = 1;
