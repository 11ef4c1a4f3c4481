import { createStore } from 'zustand';

import { createFakeExternalDisplay } from '../../../dev/fakes/external-display';
import { createWork } from '../../../test/create-work';
import { createPresentation } from '../presentation';

function createFixture() {
  const externalDisplay = createFakeExternalDisplay();
  const playback = { store: createStore(() => ({ work: createWork({ kind: 'objectVideo' }) })) };
  const presentation = createPresentation({ services: { externalDisplay }, playback });
  externalDisplay.setConnected(true);
  return { externalDisplay, playback, presentation, getContent: () => presentation.store.getState().content };
}

describe('createPresentation', () => {
  it('shows the monitor on connect', () => {
    expect(createFixture().getContent()).toBe('monitor');
  });

  it('shows the picture when the presenter chooses it', () => {
    const { presentation, getContent } = createFixture();
    presentation.chooseContent('picture');

    expect(getContent()).toBe('picture');
  });

  it('falls back to the monitor for a work without picture', () => {
    const { presentation, playback, getContent } = createFixture();
    presentation.chooseContent('picture');

    playback.store.setState({ work: createWork({ kind: 'object' }) });

    expect(getContent()).toBe('monitor');
  });

  it('returns the picture to the phone on disconnect', () => {
    const { presentation, externalDisplay, getContent } = createFixture();
    presentation.chooseContent('picture');

    externalDisplay.setConnected(false);

    expect(getContent()).toBeNull();
  });
});
