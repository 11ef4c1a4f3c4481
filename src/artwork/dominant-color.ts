const BYTES_PER_PIXEL = 4;

function formatColor(channels: number[]): string {
  return `#${channels.map((channel) => Math.round(channel).toString(16).padStart(2, '0')).join('')}`;
}

/** Returns the colour of an HSL hue at 70 % saturation and 30 % lightness, by the formula of CSS Color 4. */
export function convertHueToColor(hueDegrees: number): string {
  const lightness = 0.3;
  const amplitude = 0.7 * lightness;
  return formatColor(
    [0, 8, 4].map((offset) => {
      const sector = (offset + hueDegrees / 30) % 12;
      return 255 * (lightness - amplitude * Math.max(-1, Math.min(sector - 3, 9 - sector, 1)));
    }),
  );
}

/** Averages RGBA pixels, weighted by their chroma so that a grey or black ground does not dull the result. */
export function findDominantColor(pixels: Uint8Array): string {
  const sums = [0, 0, 0];
  let totalWeight = 0;
  for (let offset = 0; offset < pixels.length; offset += BYTES_PER_PIXEL) {
    const channels = [pixels[offset], pixels[offset + 1], pixels[offset + 2]];
    const weight = 1 + (Math.max(...channels) - Math.min(...channels)) ** 2;
    channels.forEach((channel, index) => (sums[index] += weight * channel));
    totalWeight += weight;
  }
  return formatColor(sums.map((sum) => sum / Math.max(totalWeight, 1)));
}
