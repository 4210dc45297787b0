const moduleNameMapper = { "^@/(.*)$": "<rootDir>/$1" };

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: "unit",
      testMatch: ["<rootDir>/{lib,components,tests/content}/**/*.test.ts"],
      transformIgnorePatterns: ["/node_modules/(?!nanoid/)"],
      moduleNameMapper,
    },
  ],
};
