const expoConfig = require("eslint-config-expo/flat");
const { defineConfig } = require("eslint/config");
const globals = require("globals");

/** A layer may import only the layers listed after it. */
const LAYERS = ["app", "src/components", "src/hooks", "src/store", "src/services", "src/db", "src/domain"];

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({ target: layer, from: LAYERS.slice(0, index + 1) })),
  { target: LAYERS.slice(0, LAYERS.indexOf("src/services")), from: "src/db", message: "Only services import db." },
  {
    target: [...LAYERS, "src/App.js", "src/i18n", "src/theme"],
    from: "src/platform",
    message: "Use the platform object that the entry point passes in.",
  },
  { target: ["app", "src", "index.js"], from: ["dev", "test"] },
];

module.exports = defineConfig([
  { ignores: ["android", "ios", "dist", "dev/dist", "**/.expo", "test-results"] },
  expoConfig,
  {
    settings: { "import/resolver": { typescript: { project: "jsconfig.json" } } },
    rules: { eqeqeq: "error", "no-shadow": "error", "prefer-const": "error" },
  },
  {
    files: ["app/**", "src/**", "index.js"],
    rules: {
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": ["error", { zones: importZones }],
      "no-restricted-globals": ["error", "window", "document", "localStorage", "fetch", "XMLHttpRequest", "WebSocket"],
      "no-restricted-imports": [
        "error",
        { name: "date-fns", message: "Import each function by its subpath; the root adds 260 KB of bytecode." },
        { name: "@expo/vector-icons", message: "Use the Icon component; the root bundles every icon font." },
      ],
    },
  },
  { files: ["test/**"], languageOptions: { globals: { ...globals.jest, ...globals.node, setTimeZone: "readonly" } } },
  { files: ["scripts/**", "plugins/**", "**/*.config.js"], languageOptions: { globals: globals.node } },
]);
