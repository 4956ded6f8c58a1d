const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const devDirectory = path.dirname(module.filename);
const config = getDefaultConfig(devDirectory);

config.watchFolders = [path.dirname(devDirectory)];
config.resolver.blockList = [config.resolver.blockList, /\/server\/\.(venv|data)\//].flat();

module.exports = config;
