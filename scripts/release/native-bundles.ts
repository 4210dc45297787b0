import assert from "node:assert/strict";
import { readFileSync, statSync } from "node:fs";
import { join } from "node:path";

import { z } from "zod";

import { computeSum } from "@/lib/domain/statistics";

const EXPORT_DIRECTORY = "dist/native";
const MAX_EXPORT_BYTES = 6_600_000;
const DEVELOPMENT_SOURCE = /^\/(dev|scripts|tests)\//;

const metadataSchema = z.object({
  fileMetadata: z.record(
    z.enum(["android", "ios"]),
    z.object({ bundle: z.string(), assets: z.array(z.object({ path: z.string() })) }),
  ),
});

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

/** Checks the modules and the size of the Android and iOS exports. */
export function checkNativeBundles(): void {
  const { fileMetadata } = metadataSchema.parse(readExportedJson("metadata.json"));
  for (const [platform, { bundle, assets }] of Object.entries(fileMetadata)) {
    const { sources } = sourceMapSchema.parse(readExportedJson(`${bundle}.map`));
    assert.ok(sources.includes("/app-root.tsx"), `Expected "/app-root.tsx" in ${bundle}.map`);
    assert.deepEqual(
      sources.filter((source) => DEVELOPMENT_SOURCE.test(source)),
      [],
    );

    const filePaths = new Set([bundle, ...assets.map(({ path }) => path)]);
    const byteCount = computeSum(
      [...filePaths].map((path) => statSync(join(EXPORT_DIRECTORY, path)).size),
    );
    assert.ok(
      byteCount <= MAX_EXPORT_BYTES,
      `The ${platform} export has ${byteCount} bytes; the limit is ${MAX_EXPORT_BYTES}`,
    );
    console.log(
      `${platform}: no development code, ${(byteCount / 1e6).toFixed(2)} MB of bytecode and assets`,
    );
  }
}

function readExportedJson(path: string): unknown {
  return JSON.parse(readFileSync(join(EXPORT_DIRECTORY, path), "utf8"));
}
