const { withNativeWind } = require("nativewind/metro");
const path = require("node:path");
const { createMetroConfig } = require("../metro.base");

const config = createMetroConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];

module.exports = withNativeWind(config, {
  input: "../global.css",
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
