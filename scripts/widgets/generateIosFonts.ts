/**
 * Generates the fonts that make the iOS widget's light beat (see TimerMask.swift).
 * In `TimerMask<n>`, a two-digit number is a full square if it is a multiple of n,
 * and everything else is blank.
 */
import {mkdirSync, writeFileSync} from 'node:fs';
import {Font, Glyph, Path} from 'opentype.js';

const OUTPUT_DIRECTORY = 'ios/LullbeatWidgets/Fonts';
/** The loop lengths in BeatLoop.swift. */
const LOOP_SECONDS = [2, 3, 4, 5, 6];
const UNITS_PER_EM = 1000;
const ASCENDER = 800;
const DESCENDER = ASCENDER - UNITS_PER_EM;
const DIGIT_NAMES = [
  ...['zero', 'one', 'two', 'three', 'four'],
  ...['five', 'six', 'seven', 'eight', 'nine'],
];

function createBlankGlyph(name: string, character?: string): Glyph {
  return new Glyph({
    name,
    unicode: character?.charCodeAt(0),
    advanceWidth: UNITS_PER_EM,
    path: new Path(),
  });
}

function createSquareGlyph(): Glyph {
  const path = new Path();
  path.moveTo(0, DESCENDER);
  path.lineTo(UNITS_PER_EM, DESCENDER);
  path.lineTo(UNITS_PER_EM, ASCENDER);
  path.lineTo(0, ASCENDER);
  path.close();
  return new Glyph({name: 'square', advanceWidth: UNITS_PER_EM, path});
}

function createFont(fontName: string, loopSeconds: number): Font {
  const glyphs = [createBlankGlyph('.notdef')];
  const zeroIndex = glyphs.length;
  glyphs.push(
    ...DIGIT_NAMES.map((name, digit) => createBlankGlyph(name, String(digit))),
  );
  const square = createSquareGlyph();
  const blank = createBlankGlyph('blank');
  glyphs.push(createBlankGlyph('colon', ':'), square, blank);

  const font = new Font({
    familyName: fontName,
    styleName: 'Regular',
    postScriptName: fontName,
    unitsPerEm: UNITS_PER_EM,
    ascender: ASCENDER,
    descender: DESCENDER,
    glyphs,
  });
  for (let seconds = 0; seconds < 60; seconds++) {
    const digits = [Math.floor(seconds / 10), seconds % 10];
    font.substitution.addLigature('liga', {
      sub: digits.map(digit => zeroIndex + digit),
      by: glyphs.indexOf(seconds % loopSeconds === 0 ? square : blank),
    });
  }
  return font;
}

mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
for (const loopSeconds of LOOP_SECONDS) {
  const fontName = `TimerMask${loopSeconds}`;
  const fontData = createFont(fontName, loopSeconds).toArrayBuffer();
  writeFileSync(`${OUTPUT_DIRECTORY}/${fontName}.otf`, Buffer.from(fontData));
}
