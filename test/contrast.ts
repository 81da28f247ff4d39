const CHANNEL_WEIGHTS = [0.2126, 0.7152, 0.0722];

export const parseHexColor = (color: string) => [...Buffer.from(color.slice(1), 'hex')];

function getLuminance(channels: ArrayLike<number>) {
  return CHANNEL_WEIGHTS.reduce((luminance, weight, index) => {
    const value = (channels[index] ?? 0) / 255;
    const linearValue = value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
    return luminance + weight * linearValue;
  }, 0);
}

/** The WCAG contrast ratio of two colours, each given as red, green and blue from 0 to 255. */
export function getContrastRatio(first: ArrayLike<number>, second: ArrayLike<number>) {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}
