const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

// Imports point from app to api. Each layer lists what it must not import.
const UPPER_LAYERS = ["@/app/*", "@/components/*"];
const FORBIDDEN_IMPORTS = {
  "mobile/{app,components}/**": [],
  "mobile/lib/**": UPPER_LAYERS,
  "mobile/lib/sync/**": [...UPPER_LAYERS, "@/lib/hooks/*"],
  "mobile/lib/store/**": [...UPPER_LAYERS, "@/lib/hooks/*", "@/lib/sync/*"],
  "mobile/lib/api/**": [...UPPER_LAYERS, "@/lib/hooks/*", "@/lib/sync/*", "@/lib/store/*"],
  "mobile/lib/{tax,interview,input}/**": [
    ...UPPER_LAYERS,
    "@/lib/hooks/*",
    "@/lib/sync/*",
    "@/lib/store/*",
    "react",
    "react-native",
    "expo*",
  ],
};
// Only mobile/index.tsx hands in the phone's services, and nothing that ships imports a stand-in.
const ALWAYS_FORBIDDEN = ["**/dev/**", "**/nativeServices", "react-dom", "react-native-web"];

module.exports = defineConfig([
  expoConfig,
  { ignores: ["**/dist/", "**/.expo/", "**/.venv/", ".ci/tools/", "mobile/lib/generated/"] },
  {
    settings: { "import/resolver": { typescript: { project: "tsconfig.json" } } },
    rules: {
      "import/no-extraneous-dependencies": ["error", { includeTypes: true }],
      "import/order": [
        "error",
        {
          alphabetize: { order: "asc", caseInsensitive: true },
          groups: ["builtin", "external", "internal", "parent", "sibling"],
        },
      ],
    },
  },
  {
    files: ["mobile/{app,components,lib}/**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-explicit-any": "error",
      "import/no-extraneous-dependencies": ["error", { includeTypes: true, devDependencies: false }],
    },
  },
  ...Object.entries(FORBIDDEN_IMPORTS).map(([files, patterns]) => ({
    files: [files],
    rules: { "no-restricted-imports": ["error", { patterns: [...patterns, ...ALWAYS_FORBIDDEN] }] },
  })),
]);
