// Generates every iOS and Android icon from src/assets/icon.svg.
import { DOMParser } from '@xmldom/xmldom';
import { Buffer } from 'node:buffer';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import sharp from 'sharp';

const IOS_ASSET_DIRECTORY = 'ios/Tillday/Images.xcassets';
const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';
const ANDROID_DENSITY_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const ANDROID_XML_HEADER = `<?xml version="1.0" encoding="utf-8"?>
<!-- Generated from src/assets/icon.svg by "npm run icons". -->`;

/** Equal to the visible part of an Android adaptive icon, whose layers are 108 dp wide. */
const SOURCE_VIEWPORT_SIZE = 72;
const CORNER_RADIUS = 16;
const LAUNCH_ICON_SIZE = 96;
const LEGACY_LAUNCHER_ICON_SIZE = 48;

function parseSource() {
  const svg = readFileSync('src/assets/icon.svg', 'utf8');
  return new DOMParser().parseFromString(svg, 'image/svg+xml');
}

function getSourceAttribute(elementId: string, attributeName: string) {
  return parseSource().getElementById(elementId)!.getAttribute(attributeName)!;
}

function rasterizeIcon(pixelSize: number, cornerRadius: number) {
  const source = parseSource();
  source.getElementById('background')!.setAttribute('rx', String(cornerRadius));
  return sharp(Buffer.from(source.toString())).resize(pixelSize).png({ compressionLevel: 9 });
}

function buildMarkDrawable({ sizeDp, viewportSize }: { sizeDp: number; viewportSize: number }) {
  const offset = (viewportSize - SOURCE_VIEWPORT_SIZE) / 2;
  return `${ANDROID_XML_HEADER}
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${sizeDp}dp"
    android:height="${sizeDp}dp"
    android:viewportWidth="${viewportSize}"
    android:viewportHeight="${viewportSize}">
    <group android:translateX="${offset}" android:translateY="${offset}">
        <path
            android:fillColor="${getSourceAttribute('mark', 'fill')}"
            android:fillType="evenOdd"
            android:pathData="${getSourceAttribute('mark', 'd').replace(/\s+/g, ' ')}" />
    </group>
</vector>
`;
}

function buildGradientDrawable() {
  return `${ANDROID_XML_HEADER}
<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient
        android:angle="315"
        android:startColor="${getSourceAttribute('start-stop', 'stop-color')}"
        android:endColor="${getSourceAttribute('end-stop', 'stop-color')}" />
</shape>
`;
}

function writeOutput(path: string, contents: string | Buffer) {
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, contents);
  console.log(path);
}

async function generateIosIcons() {
  // The App Store rejects an icon that has an alpha channel.
  writeOutput(
    `${IOS_ASSET_DIRECTORY}/AppIcon.appiconset/AppIcon.png`,
    await rasterizeIcon(1024, 0).removeAlpha().toBuffer(),
  );
  for (const scale of [1, 2, 3]) {
    writeOutput(
      `${IOS_ASSET_DIRECTORY}/LaunchIcon.imageset/LaunchIcon@${scale}x.png`,
      await rasterizeIcon(LAUNCH_ICON_SIZE * scale, CORNER_RADIUS).toBuffer(),
    );
  }
}

async function generateAndroidIcons() {
  const drawables = {
    ic_launcher_background: buildGradientDrawable(),
    ic_launcher_foreground: buildMarkDrawable({ sizeDp: 108, viewportSize: 108 }),
    ic_notification: buildMarkDrawable({ sizeDp: 24, viewportSize: 48 }),
  };
  for (const [name, xml] of Object.entries(drawables)) {
    writeOutput(`${ANDROID_RESOURCE_DIRECTORY}/drawable/${name}.xml`, xml);
  }
  writeOutput(
    `${ANDROID_RESOURCE_DIRECTORY}/drawable-xxxhdpi/launch_icon.png`,
    await rasterizeIcon(
      LAUNCH_ICON_SIZE * ANDROID_DENSITY_SCALES.xxxhdpi,
      CORNER_RADIUS,
    ).toBuffer(),
  );
  // Android 7 has no adaptive icons.
  for (const [density, scale] of Object.entries(ANDROID_DENSITY_SCALES)) {
    writeOutput(
      `${ANDROID_RESOURCE_DIRECTORY}/mipmap-${density}/ic_launcher.png`,
      await rasterizeIcon(LEGACY_LAUNCHER_ICON_SIZE * scale, CORNER_RADIUS).toBuffer(),
    );
  }
}

await generateIosIcons();
await generateAndroidIcons();
