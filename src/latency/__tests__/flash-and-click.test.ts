import { startFlashAndClick } from '../flash-and-click';

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

function start(latencyMs) {
  const events = [];
  const stop = startFlashAndClick({
    playClick: async () => void events.push(['click', Date.now()]),
    getLatencyMs: () => latencyMs,
    onFlash: (isOn) => isOn && events.push(['flash', Date.now()]),
    onError: (error) => events.push(['error', error]),
  });
  return { events, stop };
}

it('flashes one latency after each click', async () => {
  const { events } = start(160);
  await jest.advanceTimersByTimeAsync(1400);
  expect(events).toEqual([
    ['click', 0],
    ['flash', 160],
    ['click', 1160],
    ['flash', 1320],
  ]);
});

it('neither clicks nor flashes after it is stopped', async () => {
  const { events, stop } = start(160);
  await jest.advanceTimersByTimeAsync(100);
  stop();
  await jest.advanceTimersByTimeAsync(5000);
  expect(events).toEqual([['click', 0]]);
});
