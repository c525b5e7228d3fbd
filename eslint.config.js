const expoConfig = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");
const { readdirSync } = require("node:fs");

/** A layer imports only the layers after it. */
const LAYERS = [
  "app",
  "src/features",
  "src/ui",
  "src/stores",
  "src/providers",
  "src/services",
  "src/lib",
  "src/domain",
];
const TEST_FILES = ["**/*.test.{ts,tsx}", "**/*.spec.ts"];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer,
  from: LAYERS.slice(0, index + 1),
  message: `Imports run one way: ${LAYERS.join(" > ")}.`,
}));

const featureNames = readdirSync(`${__dirname}/src/features`);
const featureZones = featureNames.map((featureName) => ({
  target: `src/features/${featureName}`,
  from: "src/features",
  except: [featureName, ...featureNames.map((name) => `${name}/index.ts`)],
  message: "Import another feature through its index.ts.",
}));

const boundaryZones = [
  {
    target: "app",
    from: "src/features",
    except: featureNames.map((name) => `${name}/index.ts`),
    message: "Import a feature through its index.ts.",
  },
  {
    target: "functions/src",
    from: "src",
    except: ["domain"],
    message: "The functions import only src/domain.",
  },
  {
    target: ["app", "src"],
    from: "functions/src",
    message: "The app reaches the functions only through the API.",
  },
  {
    target: ["index.ts", "app", "src", "functions/src", "scripts"],
    from: ["dev", "e2e", "bench"],
    message: "Production code does not import development code.",
  },
];

module.exports = defineConfig([
  globalIgnores(["**/dist", "**/.expo", "**/functions/lib", "**/expo-env.d.ts", "test-results"]),
  expoConfig,
  { files: ["**/*.js"], languageOptions: { globals: { __dirname: "readonly", jest: "readonly" } } },
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/no-explicit-any": "error",
      "no-nested-ternary": "error",
      // The compiler checks these, and the rules would parse every imported package again.
      "import/namespace": "off",
      "import/default": "off",
      "import/export": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": [
        "error",
        { basePath: __dirname, zones: [...layerZones, ...featureZones, ...boundaryZones] },
      ],
      "@typescript-eslint/no-restricted-imports": [
        "error",
        {
          paths: [
            {
              name: "@shopify/flash-list",
              importNames: ["FlashList"],
              message: "Use List from @/ui.",
            },
            {
              name: "lucide-react-native",
              allowTypeImports: true,
              message: "The barrel adds 2 MB. Import lucide-react-native/icons/<name>.",
            },
          ],
        },
      ],
    },
  },
  {
    files: ["src/domain/**/*.ts"],
    ignores: TEST_FILES,
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: [
            {
              regex: "^(@?react|@?expo|firebase|node:)",
              message: "Domain code runs in the app and in the functions.",
            },
          ],
        },
      ],
      "no-restricted-syntax": [
        "error",
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: "Domain code takes `now` as a parameter.",
        },
      ],
    },
  },
]);
