const { withNativeWind } = require("nativewind/metro");
const { createMetroConfig } = require("./metro.base");

module.exports = withNativeWind(createMetroConfig(__dirname), {
  input: "./global.css",
  inlineRem: 16,
});
