import {Resvg} from '@resvg/resvg-js';
import {execFileSync} from 'node:child_process';
import {mkdirSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {
  ARTWORK,
  BACKGROUND,
  createSvg,
  FOREGROUND,
  ICON_SIZE,
  MONOCHROME,
  ROUNDED_ICON,
  SQUARE_ICON,
} from './layers';

const ADAPTIVE_ICON_XML = `<?xml version="1.0" encoding="utf-8"?>
<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@mipmap/ic_launcher_background" />
    <foreground android:drawable="@mipmap/ic_launcher_foreground" />
    <monochrome android:drawable="@mipmap/ic_launcher_monochrome" />
</adaptive-icon>
`;

function renderPng(content: string, sizePx: number, viewSize = ICON_SIZE) {
  const svg = createSvg(content, viewSize);
  const resvg = new Resvg(svg, {fitTo: {mode: 'width', value: sizePx}});
  return resvg.render().asPng();
}

/** An adaptive layer is 108 dp wide, and the launcher shows its central 72 dp. */
function renderAdaptiveLayer(content: string): Buffer {
  return renderPng(content, 432, (ICON_SIZE * 108) / 72);
}

/** The App Store rejects an icon with an alpha channel, and resvg always writes one. */
function removeAlpha(png: Buffer): Buffer {
  const args = '-v error -i - -pix_fmt rgb24 -c:v png -f image2pipe -';
  return execFileSync('ffmpeg', args.split(' '), {input: png});
}

function writeFiles(directory: string, files: Record<string, Buffer | string>) {
  mkdirSync(directory, {recursive: true});
  for (const [fileName, content] of Object.entries(files)) {
    writeFileSync(join(directory, fileName), content);
  }
}

function writeAppleIcon(catalogDirectory: string, platform: 'ios' | 'watchos') {
  const filename = 'AppIcon.png';
  const contents = {
    images: [{filename, idiom: 'universal', platform, size: '1024x1024'}],
    info: {author: 'xcode', version: 1},
  };
  writeFiles(join(catalogDirectory, 'AppIcon.appiconset'), {
    [filename]: removeAlpha(renderPng(SQUARE_ICON, 1024)),
    'Contents.json': `${JSON.stringify(contents, null, 2)}\n`,
  });
}

/** Android scales the highest density down, so no other density is needed. */
function writeAdaptiveIcon(resourceDirectory: string) {
  writeFiles(join(resourceDirectory, 'mipmap-anydpi-v26'), {
    'ic_launcher.xml': ADAPTIVE_ICON_XML,
  });
  writeFiles(join(resourceDirectory, 'mipmap-xxxhdpi'), {
    'ic_launcher_background.png': renderAdaptiveLayer(BACKGROUND),
    'ic_launcher_foreground.png': renderAdaptiveLayer(FOREGROUND),
    'ic_launcher_monochrome.png': renderAdaptiveLayer(MONOCHROME),
  });
}

writeAppleIcon('ios/Lullbeat/Images.xcassets', 'ios');
writeAppleIcon('ios/LullbeatWatch/Assets.xcassets', 'watchos');
writeAdaptiveIcon('android/app/src/main/res');
writeAdaptiveIcon('android/wear/src/main/res');
writeFiles('android/app/src/main/res/mipmap-xxxhdpi', {
  'ic_launcher.png': renderPng(ROUNDED_ICON, 192),
});
writeFiles('src/assets/images', {'artwork.png': renderPng(ARTWORK, 512)});
