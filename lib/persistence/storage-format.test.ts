import { createFakeStorage } from "@/dev/fake-storage";

import { encodeValue } from "./encoding";
import { loadAppData } from "./loading";
import { repairAppData } from "./repair";

// Installed apps hold data in this format. Do not edit these lines: add a migration instead.
const FORMAT_1_LINES = {
  profiles: [
    '{"id":"V1StGXR8_Z5jdHi6B-myT","name":"Ana","avatar":"🦊","answerMode":null,"createdAt":"2027-01-10T09:00:00.000Z"}',
    '{"id":"Uakgb_J5m9g-0JDMbcJqL","name":"Юля","avatar":"🚀","answerMode":"emoji","createdAt":"2027-01-11T18:30:12.345Z"}',
  ],
  results: [
    '{"id":"x7Qm2LpVn0sKd8RtYc4Ew","profileId":"V1StGXR8_Z5jdHi6B-myT","testId":"intro","testVersion":1,"sessionId":"b3Hf9ZkTq1WmPs6NvAe2J","scores":{"R":18,"I":55,"A":64,"S":91,"E":45,"C":18},"label":"Social","answers":{"f01":3,"f02":2,"f03":5,"f04":3,"f05":3,"f06":2,"f07":2,"f08":4,"f09":2,"f10":2,"f11":3,"f12":2,"f13":2,"f14":4,"f15":2,"f16":4,"f17":4,"f18":4,"f19":2,"f20":1},"completedAt":"2027-01-10T09:04:10.500Z"}',
  ],
  sessions: [
    '{"id":"b3Hf9ZkTq1WmPs6NvAe2J","profileId":"V1StGXR8_Z5jdHi6B-myT","testId":"intro","testVersion":1,"status":"completed","answers":{},"currentIndex":19,"startedAt":"2027-01-10T09:00:30.000Z","updatedAt":"2027-01-10T09:04:10.500Z"}',
    '{"id":"Gd5uC8oXi-3yBr7MhL0_z","profileId":"Uakgb_J5m9g-0JDMbcJqL","testId":"riasec","testVersion":1,"status":"abandoned","answers":{},"currentIndex":7,"startedAt":"2027-01-11T18:31:00.000Z","updatedAt":"2027-01-12T08:00:00.000Z"}',
    '{"id":"n4Ja6SwEt2KcFv9DqO1lI","profileId":"Uakgb_J5m9g-0JDMbcJqL","testId":"riasec","testVersion":1,"status":"in_progress","answers":{"r01":1,"r02":5,"r03":4},"currentIndex":3,"startedAt":"2027-01-12T08:00:00.000Z","updatedAt":"2027-01-12T08:00:41.250Z"}',
  ],
  settings: [
    '{"schemaVersion":1,"theme":"dark","defaultAnswerMode":"emoji","autoAdvance":true,"activeProfileId":"Uakgb_J5m9g-0JDMbcJqL"}',
  ],
};

const FORMAT_1_VALUES = {
  profiles: FORMAT_1_LINES.profiles.join("\n").padEnd(1025, "\n"),
  results: FORMAT_1_LINES.results.join("\n").padEnd(1025, "\n"),
  sessions: FORMAT_1_LINES.sessions.join("\n").padEnd(1025, "\n"),
  settings: FORMAT_1_LINES.settings[0],
};

async function loadFixture() {
  return repairAppData(await loadAppData(createFakeStorage(FORMAT_1_VALUES)));
}

describe.each(Object.keys(FORMAT_1_LINES))("%s in storage format 1", (key) => {
  test("loads with every record and field", async () => {
    const data = await loadFixture();

    expect([data[key]].flat()).toMatchObject(FORMAT_1_LINES[key].map((line) => JSON.parse(line)));
  });

  test("is written back byte for byte", async () => {
    expect(encodeValue(await loadFixture(), key)).toBe(FORMAT_1_VALUES[key]);
  });
});
