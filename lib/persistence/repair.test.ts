import { buildAppData, buildProfile, buildResult, buildSession } from "@/dev/sample-records";

import { repairAppData } from "./repair";

const ana = buildProfile("Ana");
const session = buildSession(ana, "intro", 20);
const result = buildResult(ana, "intro");
const data = buildAppData({ profiles: [ana], results: [result], sessions: [session] });

test("keeps the identity of lists that need no repair", () => {
  const repairedData = repairAppData(data);

  expect(repairedData.results).toBe(data.results);
  expect(repairedData.sessions).toBe(data.sessions);
});

test("completes each session in progress that already has a result", () => {
  const sessions = [session, buildSession(ana, "eq", 30)];
  const results = sessions.map(({ id, testId }) => buildResult(ana, testId, { sessionId: id }));

  expect(repairAppData({ ...data, results, sessions }).sessions).toEqual([
    { ...sessions[0], status: "completed", answers: {} },
    { ...sessions[1], status: "completed", answers: {} },
  ]);
});

test("drops only the records whose profile is not stored", () => {
  const ben = buildProfile("Ben");
  const results = [buildResult(ben, "eq"), result];
  const sessions = [buildSession(ben, "eq", 3), session];

  expect(repairAppData({ ...data, results, sessions })).toEqual(data);
});

test("keeps the records of a profile whose id is in an invalid profile line", () => {
  const invalidLines = { ...data.invalidLines, profiles: [`{"id":"${ana.id}","na`] };

  const repairedData = repairAppData({ ...data, profiles: [], invalidLines });

  expect(repairedData).toMatchObject({ results: [result], sessions: [session] });
});
