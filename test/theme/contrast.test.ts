import {buttonColors, clockColors, colors, teamColors} from 'theme/colors';

/** WCAG 2 relative luminance. */
function getLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5].map(index => {
    const channel = parseInt(hexColor.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(first: string, second: string) {
  const [darker, lighter] = [first, second]
    .map(getLuminance)
    .sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const filledButtons = Object.entries(buttonColors).filter(
  ([, {fill}]) => fill !== colors.transparent,
);

test.each([
  ...Object.entries(teamColors).map(([name, {text, fill}]) => [
    `the ${name} team`,
    text,
    fill,
  ]),
  ...filledButtons.map(([name, {text, fill}]) => [
    `the ${name} button`,
    text,
    fill,
  ]),
  ...Object.entries(clockColors).map(([name, text]) => [
    `the ${name} clock`,
    text,
    colors.clockPanel,
  ]),
  ['secondary text', colors.textSecondary, colors.cardRaised],
  ['an error', colors.danger, colors.panel],
  ['advice', colors.caution, colors.cautionSurface],
  ['a report reminder', colors.report, colors.reportSurface],
])('the text of %s has a contrast of at least 4.5', (_name, text, fill) => {
  expect(getContrastRatio(text, fill)).toBeGreaterThanOrEqual(4.5);
});
