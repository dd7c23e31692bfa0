import { payloadWith, serve, stalling } from './serve';
import { THREE_PARAGRAPHS, writes } from './upstreamMock';

const MILK = payloadWith('milk');
const BEHIND_A_PROXY = { PROXY_HOPS: '1' };
const writesReading = writes(THREE_PARAGRAPHS);

const read = ({ post }, from = '192.0.2.1') => post('/reading', MILK, { 'X-Forwarded-For': from });
const times = (count, run) => Promise.all(Array.from({ length: count }, (_, index) => run(index)));

afterEach(() => jest.useRealTimers());

it('tells me to wait at my seventh reading in a minute', async () => {
  const server = await serve(writesReading);
  await times(6, () => read(server));

  const { status, headers } = await read(server);

  expect([status, headers.get('Retry-After')]).toEqual([429, '60']);
  expect(server.received).toHaveLength(6);
});

it('reads for me again a minute later', async () => {
  const server = await serve(writesReading);
  jest.useFakeTimers({ advanceTimers: true });
  await times(7, () => read(server));

  jest.advanceTimersByTime(60_000);

  expect((await read(server)).status).toBe(200);
});

it("does not hold another user's readings against me behind a proxy", async () => {
  const server = await serve(writesReading, BEHIND_A_PROXY);
  await times(7, () => read(server, '192.0.2.1'));

  expect((await read(server, '192.0.2.2')).status).toBe(200);
});

it.each([
  ['with no proxy', {}, (index) => `192.0.2.${index}`],
  ['behind a proxy', BEHIND_A_PROXY, (index) => `192.0.2.${index}, 198.51.100.1`],
])('ignores the address that a caller claims %s', async (_, variables, claim) => {
  const server = await serve(writesReading, variables);
  await times(6, (index) => read(server, claim(index)));

  expect((await read(server, claim(6))).status).toBe(429);
});

it('turns a seventeenth reading away while sixteen are under way', async () => {
  const model = stalling(16);
  const server = await serve(model.behave, BEHIND_A_PROXY);
  const sixteen = times(16, (index) => read(server, `192.0.2.${index}`));
  const underWay = await model.reached;

  expect((await read(server, '192.0.2.16')).status).toBe(429);

  underWay.forEach((response) => writesReading(response));
  await sixteen;
});

it('has room again after sixteen readings have failed', async () => {
  const server = await serve((response) => response.destroy(), BEHIND_A_PROXY);
  await times(16, (index) => read(server, `192.0.2.${index}`));

  await read(server, '192.0.2.16');

  expect(server.received).toHaveLength(17);
});
