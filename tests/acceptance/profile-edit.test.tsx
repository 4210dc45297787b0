import { screen, within } from "@testing-library/react-native";

import { buildProfile } from "@/dev/sample-records";
import { loadAppData } from "@/lib/persistence/loading";
import {
  createProfile,
  doubleTapElement,
  enterText,
  launchApp,
  openProfileEditor,
  performSystemBack,
  pressButton,
  selectProfile,
  selectRadio,
} from "@/tests/support/app-driver";
import { ANA, BEN } from "@/tests/support/app-fixtures";
import { listAnnouncements } from "@/tests/support/device-mocks";
import {
  getButton,
  getHeading,
  getRadio,
  listAlerts,
  listProfileCards,
  queryButton,
} from "@/tests/support/screen-queries";

const EMPTY_NAME_ERROR = "Enter a name. A nickname works too.";
const DUPLICATE_NAME_ERROR = "That name is already taken. Try adding an initial.";

describe("creating a profile", () => {
  let storage;

  beforeEach(async () => {
    ({ storage } = await launchApp({}));
  });

  test("offers 24 avatars with one preselected, and says that profiles are not private", async () => {
    await pressButton("Create profile");

    expect(screen.getAllByRole("radio")).toHaveLength(24);
    expect(screen.getByRole("radio", { checked: true })).toHaveAccessibleName("Fox");
    expect(screen.getByText("Anyone using this phone can open any profile.")).toBeVisible();
  });

  test("Save stores the normalized name and the avatar, and returns to the picker", async () => {
    await pressButton("Create profile");
    await enterText("Name", "  Ana   Li ");
    await selectRadio("Owl");

    await pressButton("Save");

    expect(listProfileCards()).toEqual(["Ana Li, 0 of 7 tests completed"]);
    expect((await loadAppData(storage)).profiles).toMatchObject([{ name: "Ana Li", avatar: "🦉" }]);
  });

  test("a double tap on Save creates one profile", async () => {
    await pressButton("Create profile");
    await enterText("Name", "Ana");

    await doubleTapElement(getButton("Save"));

    expect(listProfileCards()).toEqual(["Ana, 0 of 7 tests completed"]);
  });

  test.each([
    ["", EMPTY_NAME_ERROR],
    ["   ", EMPTY_NAME_ERROR],
    ["a".repeat(31), "That name is too long. Use 30 characters or fewer."],
  ])("refuses the name %j with an announced error", async (name, expectedError) => {
    await createProfile(name);

    expect(listAlerts()).toEqual([expectedError]);
    expect(listAnnouncements()).toEqual([expectedError]);
    expect((await loadAppData(storage)).profiles).toEqual([]);
  });

  test("removes the error once the name is valid", async () => {
    await createProfile("");

    await enterText("Name", "Ana");

    expect(listAlerts()).toEqual([]);
  });

  test.each(["W".repeat(30), "🦊".repeat(30), '<b>Bo</b> "x"'])(
    "shows the name %s as typed",
    async (name) => {
      await createProfile(name);
      await selectProfile(name);

      expect(within(getButton(/switch profile$/)).getByText(name)).toBeVisible();
    },
  );

  test("saves the profile without a global crypto", async () => {
    expect(globalThis.crypto).toBeUndefined();

    await createProfile("Ana");

    expect((await loadAppData(storage)).profiles).toMatchObject([{ name: "Ana" }]);
  });
});

test.each([
  [" ana  LI ", "Ana Li"],
  ["юля", "Юля"],
  ["Jose\u0301", "Jos\u00E9"],
])("refuses the name %j if %j exists", async (name, existingName) => {
  await launchApp({ profiles: [buildProfile(existingName), BEN] });

  await createProfile(name);

  expect(listAlerts()).toEqual([DUPLICATE_NAME_ERROR]);
});

describe("editing a profile", () => {
  const UNCHANGED_CARD = "Ben, 0 of 7 tests completed";
  let storage;

  beforeEach(async () => {
    ({ storage } = await launchApp({ profiles: [ANA, BEN] }));
    await openProfileEditor("Ben");
  });

  test("starts with the profile's name and avatar", () => {
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Ben");
    expect(getRadio("Panda")).toBeChecked();
  });

  test("Save changes only that profile", async () => {
    await enterText("Name", "Benji");
    await selectRadio("Owl");

    await pressButton("Save");

    expect((await loadAppData(storage)).profiles).toEqual([
      ANA,
      { ...BEN, name: "Benji", avatar: "🦉" },
    ]);
  });

  test("accepts the profile's own name in another case", async () => {
    await enterText("Name", "BEN");

    await pressButton("Save");

    expect(getButton("BEN, 0 of 7 tests completed")).toBeVisible();
  });

  test("refuses another profile's name", async () => {
    await enterText("Name", "ANA");

    await pressButton("Save");

    expect(listAlerts()).toEqual([DUPLICATE_NAME_ERROR]);
  });

  test("Back without changes returns to the picker", async () => {
    await pressButton("Back");

    expect(getButton(UNCHANGED_CARD)).toBeVisible();
  });

  test.each([
    ["the Back button", () => pressButton("Back")],
    ["the system's Back", performSystemBack],
  ])("%s asks before it discards changes", async (_, goBack) => {
    await selectRadio("Owl");

    await goBack();

    expect(getHeading("Discard your changes?")).toBeVisible();
  });

  describe("the discard prompt", () => {
    beforeEach(async () => {
      await enterText("Name", "Benji");
      await pressButton("Back");
    });

    test("Cancel keeps the typed name", async () => {
      await pressButton("Cancel");

      expect(queryButton("Discard")).toBeNull();
      expect(screen.getByLabelText("Name")).toHaveDisplayValue("Benji");
    });

    test("Discard returns to the picker without saving", async () => {
      await pressButton("Discard");

      expect(getButton(UNCHANGED_CARD)).toBeVisible();
    });
  });
});

describe("profile limit", () => {
  function launchWithProfiles(profileCount) {
    const profiles = Array.from({ length: profileCount }, (_, index) => buildProfile(`P${index}`));
    return launchApp({ profiles }, "/profiles/new");
  }

  test("allows the 50th profile", async () => {
    await launchWithProfiles(49);

    expect(getHeading("New profile")).toBeVisible();
  });

  test("refuses the 51st profile, and leads back to the picker", async () => {
    await launchWithProfiles(50);
    expect(screen.getByText(/^This phone can hold 50 profiles/)).toBeVisible();

    await pressButton("Back to profiles");

    expect(getHeading("Who's taking a test?")).toBeVisible();
  });
});
