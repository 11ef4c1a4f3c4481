import { convertQuaternionToAngles } from '@/head-tracking/quaternion';

import { createTestRuntime } from '../../../test/create-test-runtime';

afterEach(() => jest.useRealTimers());

it('tracks the head again after a latency test', async () => {
  const { services, headTracking, latency } = await createTestRuntime();
  jest.useFakeTimers();
  const headStore = services.headTracker.store;
  headStore.setState({ hasHeadphones: true });
  headTracking.setEnabled(true);

  void latency.runTest();
  // The user takes the headphones off for the test, which stops their motion sensor.
  headStore.setState({ hasHeadphones: false });
  await jest.advanceTimersByTimeAsync(10_000);
  headStore.setState({ hasHeadphones: true });
  headStore.setState({ yawDegrees: 40 });

  expect(latency.store.getState().test.status).toBe('done');
  expect(convertQuaternionToAngles(headTracking.getOrientation()).yawDegrees).toBeCloseTo(40);
});
