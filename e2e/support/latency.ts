import type { Page } from '@playwright/test';

import type { FakeLatencyProbeState } from '../../dev/fakes/latency-probe';
import { navigate } from './app';

export async function startLatencyTest(
  page: Page,
  probeState: Partial<FakeLatencyProbeState> = {},
): Promise<void> {
  await page.evaluate((state) => window.preview.services.latencyProbe.store.setState(state), probeState);
  await navigate(page, '/latency');
  await page.getByRole('button', { name: 'Start the test' }).click();
}
