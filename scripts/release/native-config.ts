import assert from "node:assert/strict";
import { execSync } from "node:child_process";

import { z } from "zod";

/** None of these shows a prompt. */
const ALLOWED_PERMISSIONS = ["ACCESS_NETWORK_STATE", "INTERNET", "VIBRATE"];

/** The Expo template and the manifests of libraries request these. */
const BLOCKED_PERMISSIONS = [
  "ACCESS_WIFI_STATE",
  "READ_EXTERNAL_STORAGE",
  "SYSTEM_ALERT_WINDOW",
  "WRITE_EXTERNAL_STORAGE",
];

const xmlElementsSchema = z.array(z.object({ $: z.record(z.string(), z.string()) }));

const nativeConfigSchema = z.object({
  android: z.object({ package: z.string() }),
  extra: z.object({ playStoreId: z.string(), router: z.object({ sitemap: z.boolean() }) }),
  _internal: z.object({
    modResults: z.object({
      android: z.object({
        manifest: z.object({
          manifest: z.object({
            application: xmlElementsSchema,
            "uses-permission": xmlElementsSchema,
          }),
        }),
      }),
      ios: z.object({ infoPlist: z.record(z.string(), z.unknown()) }),
    }),
  }),
});

/** Checks the Android manifest and the iOS Info.plist that Expo resolves from `app.json`. */
export function checkNativeConfig(): void {
  const output = execSync("expo config --type introspect --json", { encoding: "utf8" });
  const { android, extra, _internal } = nativeConfigSchema.parse(JSON.parse(output));
  const { manifest } = _internal.modResults.android.manifest;
  const { infoPlist } = _internal.modResults.ios;

  const permissions = manifest["uses-permission"].map(({ $: attributes }) => ({
    name: String(attributes["android:name"]).replace("android.permission.", ""),
    isBlocked: attributes["tools:node"] === "remove",
  }));
  const blockedNames = permissions.filter(({ isBlocked }) => isBlocked).map(({ name }) => name);
  const unexpectedPermissions = permissions.filter(
    ({ name, isBlocked }) => !isBlocked && !ALLOWED_PERMISSIONS.includes(name),
  );
  const usageDescriptionKeys = Object.keys(infoPlist).filter((key) =>
    key.endsWith("UsageDescription"),
  );

  assert.deepEqual(blockedNames.sort(), BLOCKED_PERMISSIONS);
  assert.deepEqual(unexpectedPermissions, []);
  assert.deepEqual(usageDescriptionKeys, []);
  assert.equal(
    manifest.application[0]?.$["android:allowBackup"],
    "false",
    "android:allowBackup must be false",
  );
  assert.equal(
    infoPlist.UIUserInterfaceStyle,
    "Automatic",
    "UIUserInterfaceStyle must be Automatic",
  );
  assert.equal(extra.router.sitemap, false, "The expo-router sitemap must be disabled");
  assert.equal(extra.playStoreId, android.package, "extra.playStoreId must equal android.package");
  console.log("Native config: Android backup is off, and no permission prompts");
}
