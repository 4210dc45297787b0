import { buildAppData, buildProfile, buildResult, buildSession } from "@/dev/sample-records";

import { deleteProfile, sortProfilesByName, updateProfile } from "./profiles";

const ana = buildProfile("Ana");
const ben = buildProfile("Ben");
const data = buildAppData({
  profiles: [ana, ben],
  results: [buildResult(ana, "eq"), buildResult(ben, "eq"), buildResult(ben, "jung")],
  sessions: [buildSession(ana, "intro", 3), buildSession(ben, "intro", 5)],
});

test("sortProfilesByName ignores case and accents", () => {
  const profiles = ["Zoe", "Émile", "ana", "Ben"].map((name) => buildProfile(name));

  const sortedNames = sortProfilesByName(profiles).map(({ name }) => name);

  expect(sortedNames).toEqual(["ana", "Ben", "Émile", "Zoe"]);
});

test("updateProfile changes only the given fields of the given profile", () => {
  const { profiles } = updateProfile(data, ben.id, { name: "Bo" });

  expect(profiles).toEqual([ana, { ...ben, name: "Bo" }]);
});

describe("deleteProfile", () => {
  test("removes the profile with its results and sessions, and nothing else", () => {
    expect(deleteProfile(data, ben.id)).toEqual(
      buildAppData({ profiles: [ana], results: [data.results[0]], sessions: [data.sessions[0]] }),
    );
  });

  test("clears activeProfileId when it removes the active profile", () => {
    expect(deleteProfile(data, ana.id).settings.activeProfileId).toBeNull();
  });

  test("removes only the invalid lines that contain the profile id", () => {
    const lines = [`{"profileId":"${ben.id}","sco`, '{"id":"abc'];
    const invalidLines = { profiles: lines, results: lines, sessions: lines };

    expect(deleteProfile({ ...data, invalidLines }, ben.id).invalidLines).toEqual({
      profiles: ['{"id":"abc'],
      results: ['{"id":"abc'],
      sessions: ['{"id":"abc'],
    });
  });
});
