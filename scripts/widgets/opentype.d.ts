/** The part of opentype.js 2 that the scripts use. The package ships no types. */
declare module 'opentype.js' {
  export class Path {
    moveTo(x: number, y: number): void;
    lineTo(x: number, y: number): void;
    close(): void;
  }

  export class Glyph {
    constructor(options: {
      name: string;
      unicode?: number;
      advanceWidth: number;
      path: Path;
    });
  }

  export class Font {
    constructor(options: {
      familyName: string;
      styleName: string;
      postScriptName: string;
      unitsPerEm: number;
      ascender: number;
      descender: number;
      glyphs: Glyph[];
    });
    substitution: {
      addLigature(feature: 'liga', ligature: {sub: number[]; by: number}): void;
    };
    toArrayBuffer(): ArrayBuffer;
  }
}
