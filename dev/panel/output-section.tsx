import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { FAKE_ROUTES, type FakeAudioRoute } from '../fakes/audio-route';
import type { FakeExternalDisplay } from '../fakes/external-display';
import type { FakeHeadTracker } from '../fakes/head-tracker';
import { Checkbox, Range, Section, Select } from './controls';

const ROUTE_KEYS = Object.keys(FAKE_ROUTES) as (keyof typeof FAKE_ROUTES)[];

interface OutputSectionProps {
  audioRoute: FakeAudioRoute;
  externalDisplay: FakeExternalDisplay;
  headTracker: FakeHeadTracker;
}

export function OutputSection({
  audioRoute,
  externalDisplay,
  headTracker,
}: OutputSectionProps): ReactElement {
  const { route } = useStore(audioRoute.store);
  const { display } = useStore(externalDisplay.store);
  const head = useStore(headTracker.store);
  const setHead = headTracker.store.setState;
  return (
    <>
      <Section title="Output">
        <Select
          label="Sound output"
          options={ROUTE_KEYS}
          value={ROUTE_KEYS.find((key) => FAKE_ROUTES[key] === route) ?? 'speaker'}
          onChange={(key) => audioRoute.setRoute(FAKE_ROUTES[key])}
        />
        <button onClick={audioRoute.unplug}>Unplug the output</button>
        <Checkbox label="External display" value={display !== null} onChange={externalDisplay.setConnected} />
      </Section>
      <Section title="Head">
        <Checkbox
          label="Headphones with motion sensors"
          value={head.hasHeadphones}
          onChange={(hasHeadphones) => setHead({ hasHeadphones })}
        />
        <Checkbox
          label="Motion permission"
          value={head.isPermitted}
          onChange={(isPermitted) => setHead({ isPermitted })}
        />
        <Range
          label="Yaw"
          min={-180}
          max={180}
          value={head.yawDegrees}
          onChange={(yawDegrees) => setHead({ yawDegrees })}
        />
        <Range
          label="Pitch"
          min={-90}
          max={90}
          value={head.pitchDegrees}
          onChange={(pitchDegrees) => setHead({ pitchDegrees })}
        />
        <Range
          label="Roll"
          min={-90}
          max={90}
          value={head.rollDegrees}
          onChange={(rollDegrees) => setHead({ rollDegrees })}
        />
      </Section>
    </>
  );
}

/** Stands in for the system's output picker. Mount it outside the collapsible part of the panel. */
export function OutputPicker({ audioRoute }: Pick<OutputSectionProps, 'audioRoute'>): ReactElement | null {
  const { isPickerOpen } = useStore(audioRoute.store);
  if (!isPickerOpen) return null;
  return (
    <dialog
      ref={(dialog) => dialog?.showModal()}
      aria-label="System output picker"
      onClose={() => audioRoute.setRoute(audioRoute.getRoute())}
    >
      <Section title="System output picker">
        {Object.values(FAKE_ROUTES).map((route) => (
          <button key={route.id} onClick={() => audioRoute.setRoute(route)}>
            {route.name || route.type}
          </button>
        ))}
      </Section>
    </dialog>
  );
}
