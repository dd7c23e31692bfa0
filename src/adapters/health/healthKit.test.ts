import * as healthKit from '@kingstinct/react-native-healthkit';
import { zoneNamed } from '@test/fakes/fakeClock';
import { aHealthDay } from '@test/fakes/fakeHealthStore';
import { phoneHealthStore } from './phoneHealthStore.ios';

jest.mock('@kingstinct/react-native-healthkit', () => ({
  AuthorizationRequestStatus: { unknown: 0, shouldRequest: 1, unnecessary: 2 },
  CategoryValueSleepAnalysis: { inBed: 0, asleepUnspecified: 1, awake: 2 },
  isHealthDataAvailable: jest.fn(),
  getRequestStatusForAuthorization: jest.fn(),
  requestAuthorization: jest.fn(),
  queryStatisticsCollectionForQuantity: jest.fn(),
  queryCategorySamples: jest.fn(),
}));

const kit = jest.mocked(healthKit);
const inSeoul = (when) => new Date(`2026-03-${when}:00+09:00`);
const read = () =>
  phoneHealthStore().readDays({ first: '2026-03-08', last: '2026-03-10' }, zoneNamed('Asia/Seoul'));

beforeEach(() => {
  jest.clearAllMocks();
  kit.isHealthDataAvailable.mockReturnValue(true);
  kit.getRequestStatusForAuthorization.mockResolvedValue(2);
  kit.queryStatisticsCollectionForQuantity.mockResolvedValue([]);
  kit.queryCategorySamples.mockResolvedValue([]);
});

describe('HealthKit', () => {
  it('is asked to read four things, and to write none', async () => {
    await phoneHealthStore().askForAccess();

    expect(kit.requestAuthorization).toHaveBeenCalledWith({
      toRead: Array(4).fill(expect.any(String)),
    });
  });

  it('is reported missing on a device without it', async () => {
    kit.isHealthDataAvailable.mockReturnValue(false);

    expect(await phoneHealthStore().askForAccess()).toBe(false);
  });

  it('is not queried before its question has been asked', async () => {
    kit.getRequestStatusForAuthorization.mockResolvedValue(1);
    await read();

    expect(kit.queryStatisticsCollectionForQuantity).not.toHaveBeenCalled();
  });

  it('gives each daily figure to its local day, in the unit that was asked for', async () => {
    const byUnit = { count: 8123.4, min: 31, kg: 64.25 };
    kit.queryStatisticsCollectionForQuantity.mockImplementation(
      async (_type, [statistic], _anchor, _interval, { unit }) => [
        {
          startDate: inSeoul('09T00:00'),
          endDate: inSeoul('10T00:00'),
          sources: [],
          [statistic === 'cumulativeSum' ? 'sumQuantity' : 'averageQuantity']: {
            unit,
            quantity: byUnit[unit],
          },
        },
      ],
    );

    expect(await read()).toEqual([
      aHealthDay('2026-03-09', { steps: 8123, exerciseMin: 31, weightKg: 64.25 }),
    ]);
  });

  it('cuts days at local midnight, from the day on which the first night began', async () => {
    await read();
    const [, , anchor, interval, { filter }] =
      kit.queryStatisticsCollectionForQuantity.mock.lastCall;

    expect([anchor, interval, filter.date.endDate]).toEqual([
      inSeoul('07T00:00'),
      { day: 1 },
      inSeoul('11T00:00'),
    ]);
  });

  it('counts neither time in bed nor time awake as sleep', async () => {
    const sample = (value, start, end) => ({
      value,
      startDate: inSeoul(start),
      endDate: inSeoul(end),
    });
    kit.queryCategorySamples.mockResolvedValue([
      sample(0, '08T22:00', '09T08:00'),
      sample(3, '08T23:00', '09T03:00'),
      sample(2, '09T03:00', '09T04:00'),
      sample(5, '09T04:00', '09T06:00'),
    ]);

    expect(await read()).toEqual([aHealthDay('2026-03-09', { sleepMin: 360 })]);
  });
});
