/** The bottom sheet says this because views have no native handles in Jest. */
const EXPECTED = /Couldn't find the scrollable node handle id/;

const complaints: string[] = [];

beforeEach(() => {
  for (const level of ['warn', 'error'] as const) {
    jest.spyOn(console, level).mockImplementation((...parts) => complaints.push(parts.join(' ')));
  }
});

// A warning or an error in the console fails the test that caused it.
afterEach(() => {
  expect(complaints.splice(0).filter((complaint) => !EXPECTED.test(complaint))).toEqual([]);
});
