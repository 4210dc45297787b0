const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const typescriptEslint = require("typescript-eslint");

const TEST_FILES = ["**/*.test.{ts,tsx}", "tests/**"];
const PRODUCTION_FILES = ["index.ts", "app-root.tsx", "{app,components,lib}/**"];

const PRODUCTION_IMPORT_PATTERNS = [
  {
    regex: "(^@|\\.\\.?)/(dev|tests|scripts)/",
    message: "Production code must not import development code.",
  },
  {
    regex: "^lucide-react-native$",
    allowTypeImports: true,
    message: "Import lucide-react-native/icons/<name>; the root bundles every icon.",
  },
  {
    regex: "^@expo-google-fonts/[^/]+$",
    message: "Import one weight; the root bundles every font file.",
  },
  { regex: "^nanoid$", message: "Import nanoid/non-secure; Hermes has no global crypto." },
];

/** Rejects imports in `files` that match `regex`, in addition to the production restrictions. */
function restrictImports(files, regex, message) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: [...PRODUCTION_IMPORT_PATTERNS, { regex, message }] },
      ],
    },
  };
}

const HERMES_MESSAGE = "Hermes does not implement this API.";

module.exports = defineConfig([
  globalIgnores([
    "dist",
    "android",
    "ios",
    "**/.expo",
    "**/expo-env.d.ts",
    "test-results",
    "coverage",
  ]),
  expoConfig,
  {
    settings: { "import/internal-regex": "^@/" },
    rules: {
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", "internal", ["parent", "sibling"]],
          "newlines-between": "always",
        },
      ],
    },
  },
  {
    files: ["**/*.js"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: "./tsconfig.json" } },
    rules: {
      "@typescript-eslint/consistent-type-assertions": ["error", { assertionStyle: "never" }],
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-non-null-assertion": "error",
    },
  },
  {
    files: PRODUCTION_FILES,
    ignores: TEST_FILES,
    rules: {
      "no-restricted-imports": ["error", { patterns: PRODUCTION_IMPORT_PATTERNS }],
      "no-restricted-properties": [
        "error",
        { property: "toSorted", message: HERMES_MESSAGE },
        { property: "groupBy", message: HERMES_MESSAGE },
        { object: "Iterator", message: HERMES_MESSAGE },
        ...["Segmenter", "ListFormat", "PluralRules", "RelativeTimeFormat"].map((property) => ({
          object: "Intl",
          property,
          message: HERMES_MESSAGE,
        })),
      ],
      "no-restricted-syntax": [
        "error",
        {
          selector:
            "MemberExpression[property.name!='next'] > CallExpression.object[arguments.length=0][callee.property.name=/^(keys|values|entries)$/]",
          message: "Hermes does not implement iterator helpers; spread the iterator into an array.",
        },
      ],
    },
  },
  restrictImports(
    ["components/**"],
    "^(@/(?!components/|lib/theme/|lib/domain/)|\\.\\./|expo-router)",
    "Components may import only components, lib/theme and lib/domain.",
  ),
  restrictImports(["lib/**"], "^@/(app|components)/", "lib must not import routes or components."),
  restrictImports(
    ["lib/persistence/**"],
    "^(@/(?!lib/domain/|lib/catalog$)|\\.\\./)",
    "lib/persistence may import only lib/domain and lib/catalog.",
  ),
  restrictImports(["lib/domain/**"], "^(?!zod$|\\.)", "lib/domain may import only zod."),
]);
