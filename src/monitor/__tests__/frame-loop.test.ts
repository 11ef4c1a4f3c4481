import { createFakeDevice } from '../../../dev/fakes/device';
import { createChangeDetector } from '../change-detector';
import { startFrameLoop } from '../frame-loop';
import { ILLUSTRATION_STATE } from '../illustration';

describe('startFrameLoop', () => {
  beforeEach(() => {
    jest.useFakeTimers();
    globalThis.requestAnimationFrame = (callback) => setTimeout(() => callback(Date.now()), 16);
    globalThis.cancelAnimationFrame = (id) => clearTimeout(id);
  });
  afterEach(() => jest.useRealTimers());

  it('reports the time between frames', () => {
    const onFrame = jest.fn();
    startFrameLoop(createFakeDevice(), onFrame);
    jest.advanceTimersByTime(48);

    expect(onFrame.mock.calls).toEqual([[Infinity], [16], [16]]);
  });

  it('requests no frame in the background', () => {
    const device = createFakeDevice();
    startFrameLoop(device, jest.fn());

    device.setInForeground(false);

    expect(jest.getTimerCount()).toBe(0);
  });

  it('resumes in the foreground', () => {
    const device = createFakeDevice();
    const onFrame = jest.fn();
    device.setInForeground(false);
    startFrameLoop(device, onFrame);

    device.setInForeground(true);
    jest.advanceTimersByTime(16);

    expect(onFrame).toHaveBeenCalledTimes(1);
  });

  it('stays stopped when the app returns to the foreground', () => {
    const device = createFakeDevice();
    startFrameLoop(device, jest.fn())();

    device.setInForeground(true);

    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('createChangeDetector', () => {
  it('stops drawing a second after the last change', () => {
    const needsDrawing = createChangeDetector();

    expect([16, 900, 200].map((elapsedMs) => needsDrawing(ILLUSTRATION_STATE, elapsedMs))).toEqual([
      true,
      true,
      false,
    ]);
  });

  it('draws again when the position changes', () => {
    const needsDrawing = createChangeDetector();
    needsDrawing(ILLUSTRATION_STATE, 16);
    needsDrawing(ILLUSTRATION_STATE, 2000);

    expect(
      needsDrawing(
        { ...ILLUSTRATION_STATE, snapshot: { ...ILLUSTRATION_STATE.snapshot, positionMs: 5 } },
        16,
      ),
    ).toBe(true);
  });
});
