const { expo } = require("../app.json");

// Asset paths are relative to the project root, which is one directory deeper here.
const productionConfig = JSON.parse(JSON.stringify(expo).replaceAll('"./assets/', '"../assets/'));

module.exports = {
  ...productionConfig,
  platforms: [...expo.platforms, "web"],
  web: { bundler: "metro", output: "single", favicon: "../assets/splash-icon.png" },
  experiments: { ...expo.experiments, typedRoutes: false },
};
