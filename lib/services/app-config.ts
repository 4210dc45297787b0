import Constants from "expo-constants";
import { z } from "zod";

const appConfigSchema = z.object({
  version: z.string(),
  extra: z.object({ donationUrl: z.string(), appStoreId: z.string(), playStoreId: z.string() }),
});
export type AppConfig = z.infer<typeof appConfigSchema>;

/** The values of `app.json` that the app reads at run time. */
export function readAppConfig(): AppConfig {
  return appConfigSchema.parse(Constants.expoConfig);
}
