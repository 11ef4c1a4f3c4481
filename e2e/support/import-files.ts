import type { Page } from '@playwright/test';

import { encodeWav } from '@/formats/wav/write-wav';

/** A different tone in each channel, without a channel mask. */
export function buildToneWav(channelCount: number, seconds = 8): Uint8Array {
  const channels = Array.from({ length: channelCount }, (_, channelIndex) =>
    Float32Array.from(
      { length: seconds * 16_000 },
      (_, index) => 0.05 * Math.sin(index * 0.02 * (4 + channelIndex)),
    ),
  );
  return encodeWav({ sampleRate: 16_000, sampleFormat: 's16', channels });
}

/** Presses "Import file" and chooses `files`, by name, in the picker. */
export async function pickFiles(page: Page, files: Record<string, Uint8Array>): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Import file/ }).click();
  const payloads = Object.entries(files).map(([name, bytes]) => ({
    name,
    mimeType: '',
    buffer: Buffer.from(bytes),
  }));
  await (await chooser).setFiles(payloads);
}
