import { useState, useSyncExternalStore, type ReactElement } from 'react';

import type { FakeHttp } from '../fakes/http';
import type { FakeNetwork } from '../fakes/network';
import { SAMPLE_ORIGIN, type ServerFaults } from '../sample-server/sample-address';
import { Section, Select } from './controls';

const FAULT_PRESETS = {
  Healthy: {},
  '2 s delay': { delayMs: 2000 },
  '3 Mbit/s': { throttleKbps: 3000 },
  '500 kbit/s': { throttleKbps: 500 },
  'Drops connections': { dropAfterByteCount: 200_000 },
  Stalls: { stallAfterByteCount: 0 },
  'Refuses (403)': { status: 403 },
  'Fails (500)': { status: 500 },
  'No HEAD': { hasNoHead: true },
  'No ranges': { hasNoRanges: true },
  'Short ranges': { maxRangeByteCount: 100_000 },
  'Redirects elsewhere': { redirectTo: 'https://cdn.periphon.example/moved.smxd' },
  'Package changed': { replacementFileName: 'fireflies.smxd' },
} satisfies Record<string, ServerFaults>;

type PresetName = keyof typeof FAULT_PRESETS;

export function NetworkSection({ network, http }: { network: FakeNetwork; http: FakeHttp }): ReactElement {
  const networkType = useSyncExternalStore(network.subscribe, network.getType);
  const [presetName, setPresetName] = useState<PresetName>('Healthy');
  return (
    <Section title="Network">
      <Select
        label="Link"
        value={networkType}
        options={['wifi', 'mobile', 'none']}
        onChange={network.setType}
      />
      <Select
        label="Server"
        value={presetName}
        options={Object.keys(FAULT_PRESETS) as PresetName[]}
        onChange={(name) => {
          setPresetName(name);
          http.setFaults(FAULT_PRESETS[name]);
        }}
      />
      <label>
        Sample address
        <input readOnly value={`${SAMPLE_ORIGIN}/aurora.smxv`} onFocus={(event) => event.target.select()} />
      </label>
    </Section>
  );
}
