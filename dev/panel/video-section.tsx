import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { BrowserVideoPlayer } from '../fakes/browser-video-player';
import type { FakeLatencyProbe } from '../fakes/latency-probe';
import { Range, Section, Select } from './controls';

const DRIFTS_MS = [30, 120, 250, -250];

interface VideoSectionProps {
  videoPlayer: BrowserVideoPlayer;
  latencyProbe: FakeLatencyProbe;
}

export function VideoSection({ videoPlayer, latencyProbe: { store } }: VideoSectionProps): ReactElement {
  const { permission, room, outputLatencyMs } = useStore(store);
  return (
    <Section title="Picture and latency">
      {DRIFTS_MS.map((driftMs) => (
        <button key={driftMs} onClick={() => videoPlayer.shiftPosition(driftMs)}>
          Drift by {driftMs} ms
        </button>
      ))}
      <button onClick={() => videoPlayer.failSession()}>Fail the picture</button>
      <Select
        label="Microphone"
        value={permission}
        options={['granted', 'denied', 'blocked']}
        onChange={(value) => store.setState({ permission: value })}
      />
      <Select
        label="Room"
        value={room}
        options={['quiet', 'noisy', 'muted']}
        onChange={(value) => store.setState({ room: value })}
      />
      <Range
        label="Output latency, ms"
        min={0}
        max={500}
        value={outputLatencyMs}
        onChange={(value) => store.setState({ outputLatencyMs: value })}
      />
    </Section>
  );
}
