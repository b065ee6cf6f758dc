import { getTextStyle } from './textStyle';

it('uses the bundled font for Latin text with symbols', () => {
  expect(getTextStyle('labelMedium', 1, 'Éclair — ₹192').fontFamily).toBe(
    'NunitoSans_800ExtraBold'
  );
});

it.each(['बर्फ़ी', 'সন্দেশ', 'மைசூர் பாக்'])(
  'uses the system font with room for the marks of "%s"',
  (text) => {
    expect(getTextStyle('overline', 1, text)).toMatchObject({
      fontFamily: 'System',
      fontWeight: '700',
      fontSize: 12,
      lineHeight: 18,
      letterSpacing: 0,
    });
  }
);

it('multiplies the size by the text scale', () => {
  expect(getTextStyle('figureSmall', 1.25, '200').fontSize).toBe(20);
});
