import palettes from '../theme/palettes.json';

const channels = hex =>
  [1, 3, 5].map(start => parseInt(hex.slice(start, start + 2), 16) / 255);

function luminance(color) {
  const [red, green, blue] = color.map(value =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(text, ground) {
  const [darker, lighter] = [luminance(text), luminance(ground)].sort(
    (a, b) => a - b,
  );
  return (lighter + 0.05) / (darker + 0.05);
}

describe.each(Object.entries(palettes))('in %s', (_scheme, palette) => {
  describe.each(['background', 'card'])('on %s', ground => {
    it.each(['accent', 'destructive', 'warning', 'success', 'premium'])(
      '%s text is readable on its own tint',
      token => {
        const text = channels(palette[token]);
        const tint = channels(palette[ground]).map(
          (value, index) => 0.9 * value + 0.1 * text[index],
        );

        expect(contrast(text, tint)).toBeGreaterThanOrEqual(4.5);
      },
    );
  });

  it.each([
    ['muted-foreground', 'muted'],
    ['muted-foreground', 'background'],
    ['warning', 'muted'],
    ['background', 'foreground'],
    ['primary-foreground', 'primary'],
  ])('%s is readable on %s', (text, ground) => {
    expect(
      contrast(channels(palette[text]), channels(palette[ground])),
    ).toBeGreaterThanOrEqual(4.5);
  });
});
