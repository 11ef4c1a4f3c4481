import { FAKE_ROUTES } from '../../../dev/fakes/audio-route';
import { createKeyframe, createMonitorFixture } from '../../../test/create-monitor-fixture';

describe('createOutput', () => {
  it.each([
    ['bluetooth', true],
    ['usb', true],
    ['wired', true],
    ['speaker', false],
    ['airplay', false],
    ['hdmi', false],
    ['car', false],
  ])('counts an unknown %s output as headphones: %s', async (type, expected) => {
    const { audioRoute, output } = await createMonitorFixture();
    audioRoute.setRoute({ id: 'new', name: '', type });

    expect(output.store.getState().isHeadphones).toBe(expected);
  });

  it("remembers the user's mark for each output", async () => {
    const { audioRoute, output } = await createMonitorFixture();
    output.setIsHeadphones(false);

    audioRoute.setRoute(FAKE_ROUTES.wired);
    expect(output.store.getState().isHeadphones).toBe(true);
    audioRoute.setRoute(FAKE_ROUTES.bluetooth);
    expect(output.store.getState().isHeadphones).toBe(false);
  });

  it('pans to stereo on an output that is not headphones', async () => {
    const { audioRoute, measureEars } = await createMonitorFixture([
      [createKeyframe({ azimuthDegrees: 30 })],
    ]);
    audioRoute.setRoute(FAKE_ROUTES.airplay);

    const { leftDb, rightDb } = measureEars();

    // A source at the left loudspeaker is in the left channel alone, whereas both ears hear it.
    expect(leftDb - rightDb).toBeGreaterThan(60);
  });

  it("applies the speaker's own latency when the output changes from Bluetooth", async () => {
    const { audioRoute, engine, settings, spatialRenderer } = await createMonitorFixture();
    settings.update({ latencyMsByOutput: { [FAKE_ROUTES.bluetooth.id]: 200, speaker: 30 } });
    engine.renderMs(500);

    audioRoute.unplug();
    engine.renderMs(500);

    expect(spatialRenderer.getClock().positionMs - spatialRenderer.getSnapshot().positionMs).toBeCloseTo(
      30,
      -1,
    );
  });

  it('does not notify when the system repeats the same route', async () => {
    const { audioRoute, output } = await createMonitorFixture();
    const listener = jest.fn();
    output.store.subscribe(listener);

    audioRoute.setRoute({ ...FAKE_ROUTES.bluetooth });

    expect(listener).not.toHaveBeenCalled();
  });
});
