import { pressButton } from "@/scripts/browser/app-driver";

import { ANA, LONG_NAME_DATA, MULTI_PROFILE_DATA } from "./sample-data";
import type { Scenario } from "./scenario";

export const PROFILE_SCENARIOS: Scenario[] = [
  { name: "picker-empty", data: {}, path: "/" },
  { name: "picker", data: MULTI_PROFILE_DATA, path: "/" },
  { name: "picker-long-name", data: LONG_NAME_DATA, path: "/profiles" },
  {
    name: "picker-menu",
    data: MULTI_PROFILE_DATA,
    path: "/",
    interact: (page) => pressButton(page, "Options for Ben"),
  },
  { name: "profile-new", data: {}, path: "/profiles/new" },
  {
    name: "profile-name-error",
    data: MULTI_PROFILE_DATA,
    path: "/profiles/new",
    async interact(page) {
      await page.getByRole("textbox").fill("ana");
      await pressButton(page, "Save");
    },
  },
  {
    name: "profile-discard-dialog",
    data: {},
    path: "/",
    async interact(page) {
      await pressButton(page, "Create profile");
      await page.getByRole("textbox").fill("Ana");
      await pressButton(page, "Back");
    },
  },
  { name: "profile-edit", data: LONG_NAME_DATA, path: `/profiles/${ANA.id}` },
  {
    name: "profile-delete-dialog",
    data: LONG_NAME_DATA,
    path: `/profiles/${ANA.id}`,
    interact: (page) => pressButton(page, "Delete profile"),
  },
];
