import { HistoryList } from "@/components/history/history-list";
import { createFakeServices } from "@/dev/fake-services";
import { buildResult, buildStorageValues } from "@/dev/sample-records";
import {
  launchApp,
  openLink,
  performSystemBack,
  pressButton,
  renderApp,
  selectRadio,
  selectTab,
  startTest,
} from "@/tests/support/app-driver";
import { ANA, BEN } from "@/tests/support/app-fixtures";
import { consumeConsoleCalls } from "@/tests/support/console-guard";
import {
  getButton,
  getHeading,
  getTestCard,
  listProfileCards,
  listStackScreens,
} from "@/tests/support/screen-queries";

jest.mock("@/components/history/history-list");

const RENDER_ERROR = new Error("Simulated render error");

function throwRenderError() {
  throw RENDER_ERROR;
}

function expectFaultScreen() {
  expect(getHeading("Something went wrong")).toBeVisible();
  expect(consumeConsoleCalls("error")).toEqual([expect.arrayContaining([RENDER_ERROR])]);
}

describe("a screen that throws on every render", () => {
  let services;

  beforeEach(() => {
    services = createFakeServices(buildStorageValues({ profiles: [ANA] }));
    Object.defineProperty(services.appInfo, "version", { get: throwRenderError });
  });

  async function openAbout() {
    await selectTab("Settings");
    await pressButton("About");
  }

  test("Restart opens Home instead of that screen", async () => {
    await renderApp(services);
    await openAbout();
    expectFaultScreen();

    await pressButton("Restart the app");

    expect(getHeading("Tests")).toBeVisible();
  });

  test("Restart opens Home if a link launched the app on that screen", async () => {
    await renderApp(services, "/about");
    expectFaultScreen();

    await pressButton("Restart the app");

    expect(getHeading("Tests")).toBeVisible();
  });

  test("the system's Back returns to the previous screen", async () => {
    await renderApp(services);
    await openAbout();
    expectFaultScreen();

    await performSystemBack();

    expect(getHeading("Settings")).toBeVisible();
  });

  test("Restart keeps an answer that is not written yet", async () => {
    await renderApp(services);
    services.storage.shouldFailWrites = true;
    await startTest("riasec");
    await selectRadio("Like it");
    await pressButton("Pause");
    await openAbout();
    expectFaultScreen();

    await pressButton("Restart the app");

    expect(getTestCard("riasec")).toHaveTextContent(/In progress 1\/42/);
  });
});

test("Restart opens Home after a render error inside a tab", async () => {
  HistoryList.mockImplementation(throwRenderError);
  await launchApp({ profiles: [ANA], results: [buildResult(ANA, "intro")] });
  await selectTab("History");
  expectFaultScreen();

  await pressButton("Restart the app");

  expect(getHeading("Tests")).toBeVisible();
});

test("Restart loads the stored data after a transient render error in the root layout", async () => {
  const services = createFakeServices(buildStorageValues({ profiles: [ANA] }));
  const { storage } = services;
  Object.defineProperty(services, "storage", { get: throwRenderError });
  await renderApp(services);
  expectFaultScreen();
  Object.defineProperty(services, "storage", { value: storage });

  await pressButton("Restart the app");

  expect(getButton("Ana, switch profile")).toBeVisible();
});

describe.each([
  ["/unknown/route", "page"],
  ["/tests/unknown", "test"],
  ["/tests/unknown/question", "test"],
  ["/results/unknown", "result"],
  ["/profiles/unknown", "profile"],
])("a link to %s", (path, expectedSubject) => {
  test.each([
    ["at launch", () => launchApp({ profiles: [ANA] }, path)],
    ["in the open app", () => launchApp({ profiles: [ANA] }).then(() => openLink(path))],
  ])("%s shows a fault screen that leads to Home", async (_, openPath) => {
    await openPath();
    expect(getHeading(`We can't find this ${expectedSubject}`)).toBeVisible();

    await pressButton("Go to Home");

    expect(getHeading("Tests")).toBeVisible();
    expect(listStackScreens()).toHaveLength(1);
  });
});

test("an unknown route leads to the picker if no profile is active", async () => {
  await launchApp({ profiles: [ANA, BEN] }, "/unknown/route");

  await pressButton("Go to Home");

  expect(listProfileCards()).toHaveLength(2);
});
