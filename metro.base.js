const { getDefaultConfig } = require("expo/metro-config");

/** Every screen needs these modules, so deferring them would only add a lookup to each use. */
const EAGER_MODULE_NAMES = [
  "react",
  "react/compiler-runtime",
  "react/jsx-runtime",
  "react-native",
  "react-native-css-interop/jsx-runtime",
  "@/ui",
];

/** Returns the Metro configuration that the production and development entries share. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);

  // Without "module", @hookform/resolvers resolves to CommonJS and bundles a second react-hook-form.
  config.resolver.resolverMainFields = ["react-native", "browser", "module", "main"];

  // A module is evaluated at its first use, so start-up skips the screens that are not open.
  config.transformer.getTransformOptions = async () => ({
    transform: {
      experimentalImportSupport: true,
      inlineRequires: true,
      nonInlinedRequires: EAGER_MODULE_NAMES,
    },
  });
  return config;
}

module.exports = { createMetroConfig };
