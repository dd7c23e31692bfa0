import * as healthConnect from 'react-native-health-connect';
import { zoneNamed } from '@test/fakes/fakeClock';
import { aHealthDay } from '@test/fakes/fakeHealthStore';
import { phoneHealthStore } from './phoneHealthStore.android';

jest.mock('react-native-health-connect', () => ({
  SdkAvailabilityStatus: { SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED: 2, SDK_AVAILABLE: 3 },
  SleepStageType: { UNKNOWN: 0, AWAKE: 1, SLEEPING: 2, OUT_OF_BED: 3, LIGHT: 4, DEEP: 5, REM: 6 },
  getSdkStatus: jest.fn(),
  initialize: async () => true,
  requestPermission: jest.fn(),
  getGrantedPermissions: jest.fn(),
  aggregateGroupByPeriod: jest.fn(),
  readRecords: jest.fn(),
}));

const connect = jest.mocked(healthConnect);
const inSeoul = (when) => new Date(`2026-03-${when}:00+09:00`).toISOString();
const span = (start, end) => ({ startTime: inSeoul(start), endTime: inSeoul(end) });
const read = (first = '2026-03-08') =>
  phoneHealthStore().readDays({ first, last: '2026-03-10' }, zoneNamed('Asia/Seoul'));

function grant(...recordTypes) {
  const permissions = recordTypes.map((recordType) => ({ accessType: 'read', recordType }));
  connect.getGrantedPermissions.mockResolvedValue(permissions);
}

/** The library gives 0 for whatever is missing. */
function recordOnThe9th({ steps = 0, inSeconds = 0, inKilograms = 0 }) {
  const results = {
    Steps: { COUNT_TOTAL: steps },
    ExerciseSession: { EXERCISE_DURATION_TOTAL: { inSeconds } },
    Weight: { WEIGHT_AVG: { inKilograms } },
  };
  connect.aggregateGroupByPeriod.mockImplementation(async ({ recordType }) => [
    { startTime: '2026-03-09T00:00', endTime: '2026-03-10T00:00', result: results[recordType] },
  ]);
}

beforeEach(() => {
  jest.clearAllMocks();
  connect.getSdkStatus.mockResolvedValue(3);
  connect.readRecords.mockResolvedValue({ records: [] });
  grant('Steps', 'ExerciseSession', 'Weight', 'SleepSession');
  recordOnThe9th({});
});

describe('Health Connect', () => {
  it('is asked only to read', async () => {
    await phoneHealthStore().askForAccess();
    const [asked] = connect.requestPermission.mock.lastCall;

    expect(new Set(asked.map(({ accessType }) => accessType))).toEqual(new Set(['read']));
  });

  it('is reported missing when it needs an update', async () => {
    connect.getSdkStatus.mockResolvedValue(2);

    expect(await phoneHealthStore().askForAccess()).toBe(false);
  });

  it('gives each daily figure to its local day, with exercise in minutes', async () => {
    recordOnThe9th({ steps: 8123, inSeconds: 1860, inKilograms: 64.25 });

    expect(await read()).toEqual([
      aHealthDay('2026-03-09', { steps: 8123, exerciseMin: 31, weightKg: 64.25 }),
    ]);
  });

  it('has its zeros taken as no data', async () => {
    recordOnThe9th({ steps: 8123 });

    expect(await read()).toEqual([aHealthDay('2026-03-09', { steps: 8123 })]);
  });

  it('is not asked for what was refused', async () => {
    grant('Steps');
    await read();

    expect(connect.aggregateGroupByPeriod.mock.calls).toMatchObject([[{ recordType: 'Steps' }]]);
    expect(connect.readRecords).not.toHaveBeenCalled();
  });

  it('gives the last month when it refuses older days', async () => {
    recordOnThe9th({ steps: 8123 });
    connect.aggregateGroupByPeriod.mockRejectedValueOnce(new Error('SecurityException'));

    expect(await read('2025-01-01')).toEqual([aHealthDay('2026-03-09', { steps: 8123 })]);
  });

  it('counts stage 2 as sleep, but neither time awake nor time out of bed', async () => {
    const stages = [
      { stage: 2, ...span('08T23:00', '09T03:00') },
      { stage: 1, ...span('09T03:00', '09T03:30') },
      { stage: 3, ...span('09T03:30', '09T04:00') },
      { stage: 6, ...span('09T04:00', '09T06:00') },
    ];
    connect.readRecords.mockResolvedValue({
      records: [{ ...span('08T23:00', '09T06:00'), stages }],
    });

    expect(await read()).toEqual([aHealthDay('2026-03-09', { sleepMin: 360 })]);
  });

  it('gives whole sessions without stages, from every page', async () => {
    connect.readRecords.mockImplementation(async (_type, { pageToken }) =>
      pageToken === 'next'
        ? { records: [{ ...span('09T23:00', '10T05:00'), stages: [] }], pageToken: '' }
        : { records: [{ ...span('08T23:00', '09T06:00'), stages: [] }], pageToken: 'next' },
    );

    expect((await read()).map(({ sleepMin }) => sleepMin)).toEqual([420, 360]);
  });
});
