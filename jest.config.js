const moduleNameMapper = { "^@/(.*)$": "<rootDir>/$1" };

const GESTURE_HANDLER_SOURCE = "<rootDir>/node_modules/react-native-gesture-handler/src";

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/{lib,components,tests/acceptance}/**/*.test.tsx"],
    resolver: "react-native-worklets/jest/resolver",
    setupFiles: ["<rootDir>/tests/support/device-globals.ts"],
    setupFilesAfterEnv: ["<rootDir>/tests/support/console-guard.ts"],
    clearMocks: true,
    transform: {
      // Applies React Compiler to the app's source, as Metro does.
      "^(?!.*node_modules).*\\.tsx?$": [
        "babel-jest",
        { caller: { name: "metro", bundler: "jest", platform, supportsReactCompiler: true } },
      ],
    },
    transformIgnorePatterns: [
      "/node_modules/(?!@?react-native|@?expo|standard-navigation/|nanoid/)",
      "/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/",
    ],
    moduleNameMapper: {
      ...moduleNameMapper,
      "^lucide-react-native/icons/(.*)$":
        "<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js",
      // These entry points must share one handler registry, so all resolve to the same build.
      "^react-native-gesture-handler$": GESTURE_HANDLER_SOURCE,
      "^react-native-gesture-handler/jest-utils$": `${GESTURE_HANDLER_SOURCE}/jestUtils`,
      "^react-native-gesture-handler/ReanimatedSwipeable$": `${GESTURE_HANDLER_SOURCE}/components/ReanimatedSwipeable`,
    },
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: "unit",
      testMatch: ["<rootDir>/{lib,components,tests/content}/**/*.test.ts"],
      transformIgnorePatterns: ["/node_modules/(?!nanoid/)"],
      moduleNameMapper,
    },
    createPlatformProject("ios"),
    createPlatformProject("android"),
  ],
};
