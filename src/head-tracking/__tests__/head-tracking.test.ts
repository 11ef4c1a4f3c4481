import { FAKE_ROUTES } from '../../../dev/fakes/audio-route';
import { createMonitorFixture } from '../../../test/create-monitor-fixture';
import { createHeadTracking } from '../head-tracking';
import { convertQuaternionToAngles } from '../quaternion';

async function createFixture() {
  const fixture = await createMonitorFixture();
  return {
    ...fixture,
    setHead: fixture.headTracker.store.setState,
    getAngles: () => convertQuaternionToAngles(fixture.headTracking.getOrientation()),
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('recentring', () => {
  it('takes the pose at switch-on as the front', async () => {
    const { setHead, startTracking, getAngles } = await createFixture();
    setHead({ yawDegrees: 70 });
    startTracking();

    setHead({ yawDegrees: 100 });

    expect(getAngles().yawDegrees).toBeCloseTo(30);
  });

  it('gives roll 0 after yaw 90°, recentre and pitch 30°', async () => {
    const { setHead, startTracking, headTracking, getAngles } = await createFixture();
    startTracking();
    setHead({ yawDegrees: 90 });

    headTracking.recentre();
    setHead({ pitchDegrees: 30 });

    expect(getAngles()).toEqual({
      yawDegrees: expect.closeTo(0),
      pitchDegrees: expect.closeTo(30),
      rollDegrees: expect.closeTo(0),
    });
  });

  it('takes a tilted pose as level', async () => {
    const { setHead, startTracking, getAngles } = await createFixture();
    setHead({ yawDegrees: 20, pitchDegrees: 60 });
    startTracking();

    setHead({ pitchDegrees: 70 });

    expect(getAngles()).toEqual({
      yawDegrees: expect.closeTo(0),
      pitchDegrees: expect.closeTo(10),
      rollDegrees: expect.closeTo(0),
    });
  });

  it('recentres when the sensor changes its reference', async () => {
    const { setHead, startTracking, headTracker, getAngles } = await createFixture();
    startTracking();
    setHead({ yawDegrees: 40 });

    headTracker.emitSample({ hasNewReference: true });

    expect(getAngles().yawDegrees).toBeCloseTo(0);
  });

  it.each([
    { slowRecentre: true, expectedYawDegrees: 90 / Math.E },
    { slowRecentre: false, expectedYawDegrees: 90 },
  ])(
    'leaves yaw $expectedYawDegrees of a 90° turn after 4 s with slowRecentre $slowRecentre',
    async ({ slowRecentre, expectedYawDegrees }) => {
      const { setHead, startTracking, headTracker, settings, getAngles } = await createFixture();
      settings.update({ slowRecentre });
      startTracking();
      setHead({ yawDegrees: 90 });

      for (let index = 0; index < 100; index++) {
        jest.advanceTimersByTime(40);
        headTracker.emitSample();
      }

      expect(getAngles().yawDegrees).toBeCloseTo(expectedYawDegrees);
    },
  );
});

describe('interruptions', () => {
  it('eases back to the front when the headphones disconnect', async () => {
    const { setHead, startTracking, getAngles } = await createFixture();
    startTracking();
    setHead({ yawDegrees: 90 });

    setHead({ hasHeadphones: false });

    jest.advanceTimersByTime(300);
    expect(getAngles().yawDegrees).toBeCloseTo(45);
    jest.advanceTimersByTime(300);
    expect(getAngles().yawDegrees).toBe(0);
  });

  it('keeps tracking with the screen locked', async () => {
    const { setHead, startTracking, device, measureEars } = await createFixture();
    startTracking();
    device.setInForeground(false);

    setHead({ yawDegrees: 90 });

    const { leftDb, rightDb } = measureEars();
    expect(rightDb).toBeGreaterThan(leftDb + 6);
  });

  it('resumes after the route and the sensor drop out, as they do during the latency test', async () => {
    const { setHead, startTracking, audioRoute, getAngles } = await createFixture();
    startTracking();
    audioRoute.setRoute(FAKE_ROUTES.speaker);
    setHead({ hasHeadphones: false });

    audioRoute.setRoute(FAKE_ROUTES.bluetooth);
    setHead({ hasHeadphones: true });
    setHead({ yawDegrees: 25 });
    jest.advanceTimersByTime(1000);

    expect(getAngles().yawDegrees).toBeCloseTo(25);
  });

  it('ignores the head once it is switched off', async () => {
    const { setHead, startTracking, headTracking, getAngles } = await createFixture();
    startTracking();
    headTracking.setEnabled(false);

    setHead({ yawDegrees: 90 });
    jest.advanceTimersByTime(1000);

    expect(getAngles().yawDegrees).toBe(0);
  });
});

describe('availability', () => {
  it.each([
    { reason: 'noHeadphones', head: { hasHeadphones: false }, route: FAKE_ROUTES.wired },
    {
      reason: 'permissionDenied',
      head: { hasHeadphones: true, isPermitted: false },
      route: FAKE_ROUTES.bluetooth,
    },
    { reason: 'notHeadphones', head: { hasHeadphones: true }, route: FAKE_ROUTES.airplay },
  ])('reports $reason and does not track', async ({ reason, head, route }) => {
    const { setHead, audioRoute, headTracking } = await createFixture();
    setHead(head);
    audioRoute.setRoute(route);

    headTracking.setEnabled(true);

    expect(headTracking.store.getState()).toMatchObject({ unavailableReason: reason, isTracking: false });
  });

  it('asks for the motion permission on a tap, not at launch', async () => {
    const { headTracker, spatialRenderer, settings, output } = await createFixture();
    const start = jest.fn();
    settings.update({ headTracking: true });
    const services = {
      spatialRenderer,
      headTracker: { ...headTracker, start, getStatus: () => 'permissionUndetermined' },
    };

    const headTracking = createHeadTracking({ services, settings, output });
    expect(start).not.toHaveBeenCalled();
    headTracking.setEnabled(true);

    expect(start).toHaveBeenCalledTimes(1);
  });
});

describe('turning by hand', () => {
  it('is undone on leaving head view', async () => {
    const { monitor, getAngles } = await createFixture();
    monitor.showPreset('head');
    monitor.rotateBy(60, 0);

    monitor.showPreset('room');
    jest.advanceTimersByTime(600);

    expect(getAngles().yawDegrees).toBe(0);
  });

  it('does nothing while the headphones track', async () => {
    const { startTracking, headTracking, getAngles } = await createFixture();
    startTracking();

    headTracking.turnBy(60, 0);

    expect(getAngles().yawDegrees).toBe(0);
  });
});
