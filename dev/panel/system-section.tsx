import type { ReactElement } from 'react';

import type { FakeMediaSession } from '../fakes/media-session';
import { Section } from './controls';

export function SystemSection({ mediaSession }: { mediaSession: FakeMediaSession }): ReactElement {
  return (
    <Section title="System">
      <button onClick={() => mediaSession.emit({ type: 'interruptionBegan' })}>Start a call</button>
      <button onClick={() => mediaSession.emit({ type: 'interruptionEnded', shouldResume: true })}>
        End the call
      </button>
      <button onClick={() => location.assign('/?library=samples')}>Reinstall with samples</button>
      <button onClick={() => location.assign('/?library=empty')}>Reinstall empty</button>
    </Section>
  );
}
