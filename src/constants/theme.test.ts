import { THEMES, TONES } from './theme';

function getLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(color.slice(index, index + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor: string, secondColor: string) {
  const [darker, lighter] = [getLuminance(firstColor), getLuminance(secondColor)].sort((left, right) => left - right);
  return (lighter + 0.05) / (darker + 0.05);
}

describe.each(Object.values(THEMES))('the $scheme theme', ({ colors }) => {
  it.each(Object.entries(TONES))('has a contrast of 4.5:1 in the %s tone', (_name, { foreground, background }) => {
    expect(getContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });
});
