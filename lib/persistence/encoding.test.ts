import { z } from "zod";

import { buildAppData } from "@/dev/sample-records";

import { decodeList, encodeValue } from "./encoding";

const recordSchema = z.object({ id: z.string() });

function encodeRecords(records, invalidLines = []) {
  const data = buildAppData({ profiles: records, invalidLines: { profiles: invalidLines } });
  return encodeValue(data, "profiles");
}

describe("encodeValue", () => {
  test("writes one JSON record per line", () => {
    expect(encodeRecords([{ id: "a" }, { id: "b" }]).trimEnd()).toBe('{"id":"a"}\n{"id":"b"}');
  });

  test("writes invalid lines back unchanged", () => {
    expect(encodeRecords([{ id: "a" }], [' {"id":"b']).trimEnd()).toBe('{"id":"a"}\n {"id":"b');
  });

  test("pads a short list with newlines to 1,025 characters", () => {
    expect(encodeRecords([{ id: "a" }])).toBe(`{"id":"a"}${"\n".repeat(1015)}`);
  });

  test("pads an empty list", () => {
    expect(encodeRecords([])).toBe("\n".repeat(1025));
  });

  test("does not pad a long list", () => {
    expect(encodeRecords([{ id: "a".repeat(1100) }])).not.toContain("\n");
  });

  test("writes the settings as one JSON object", () => {
    expect(encodeValue(buildAppData({}), "settings")).toBe(
      '{"schemaVersion":1,"theme":"system","defaultAnswerMode":"text","autoAdvance":false,"activeProfileId":null}',
    );
  });
});

describe("decodeList", () => {
  test("ignores blank lines", () => {
    expect(decodeList('\n{"id":"a"}\n \n\n', recordSchema)).toEqual({
      records: [{ id: "a" }],
      invalidLines: [],
    });
  });

  test.each([
    ["is not JSON", '{"id":"b'],
    ["fails validation", '{"id":7}'],
    ["is not an object", "null"],
  ])("separates a line that %s from the records around it", (_description, line) => {
    expect(decodeList(`{"id":"a"}\n${line}\n{"id":"c"}`, recordSchema)).toEqual({
      records: [{ id: "a" }, { id: "c" }],
      invalidLines: [line],
    });
  });

  test("restores a record whose text contains line breaks, quotes and emoji", () => {
    const records = [{ id: 'a\n\r\u2028"🦊' }];

    expect(decodeList(encodeRecords(records), recordSchema).records).toEqual(records);
  });
});
