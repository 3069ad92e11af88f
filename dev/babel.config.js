// Expo looks for Babel's configuration only in this project root, and otherwise uses its defaults.
module.exports = { extends: '../babel.config.js' };
