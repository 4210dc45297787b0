import { pressButton } from "@/scripts/browser/app-driver";

export async function createProfile(page, name) {
  await pressButton(page, "Create profile");
  await page.getByRole("textbox", { name: "Name" }).fill(name);
  await pressButton(page, "Save");
}

export async function selectProfile(page, name) {
  await pressButton(page, new RegExp(`^${name}, \\d of 7`));
}

export async function openProfilePicker(page) {
  await pressButton(page, /switch profile$/);
}

export async function answerItems(page, items, answers) {
  for (const item of items) {
    const option = item.options.find(({ value }) => value === answers[item.id]);
    await page.getByRole("heading", { name: item.text }).waitFor();
    await page.getByRole("radio", { name: option.label, exact: true }).click();
    await pressButton(page, "Next");
  }
}
