// Usage: npm run icons
//
// Renders assets/icon/icon.svg into every icon and launch image of ios/ and android/.
// Requires rsvg-convert, from librsvg.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import appIconSet from '../ios/Keyfold/Images.xcassets/AppIcon.appiconset/Contents.json';
import launchLogoSet from '../ios/Keyfold/Images.xcassets/LaunchLogo.imageset/Contents.json';
import { PROJECT_DIRECTORY } from './projectPaths';

const IOS_ASSET_DIRECTORY = 'ios/Keyfold/Images.xcassets';
const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';

const LAUNCH_LOGO_SIZE_DP = 96;
const LEGACY_ICON_SIZE_DP = 48;
const ADAPTIVE_ICON_SIZE_DP = 108;

const androidDensityScales = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

const icon = readFileSync(path.join(PROJECT_DIRECTORY, 'assets/icon/icon.svg'), 'utf8');
const foreground = icon.slice(icon.indexOf('<g id="foreground">'), icon.lastIndexOf('</svg>'));

const roundedIcon = `
  <clipPath id="corners"><rect width="1024" height="1024" rx="228"/></clipPath>
  <g clip-path="url(#corners)">${icon}</g>`;

// At 68%, the foreground fits the circle that no launcher's mask crops.
const adaptiveForeground = `
  <g transform="translate(512 512) scale(0.68) translate(-512 -512)">${foreground}</g>`;

// A themed icon uses only the alpha channel: filled shapes are opaque, and the key is cut out.
const monochromeMask = adaptiveForeground
  .replace(/fill="#\w+"/g, 'fill="white"')
  .replace(/stroke="#\w+"/g, 'stroke="black"');
const monochromeForeground = `
  <mask id="shape">${monochromeMask}</mask>
  <rect width="1024" height="1024" mask="url(#shape)"/>`;

function renderPng(svgContent: string, pixelSize: number, outputPath: string): void {
  const absolutePath = path.join(PROJECT_DIRECTORY, outputPath);
  mkdirSync(path.dirname(absolutePath), { recursive: true });
  execFileSync('rsvg-convert', [`--width=${pixelSize}`, `--output=${absolutePath}`], {
    input: `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024">${svgContent}</svg>`,
  });
}

function generateIosImages(): void {
  for (const { filename, size, scale } of appIconSet.images) {
    const pixelSize = parseFloat(size) * parseFloat(scale);
    renderPng(icon, pixelSize, `${IOS_ASSET_DIRECTORY}/AppIcon.appiconset/${filename}`);
  }
  for (const { filename, scale } of launchLogoSet.images) {
    const pixelSize = LAUNCH_LOGO_SIZE_DP * parseFloat(scale);
    renderPng(roundedIcon, pixelSize, `${IOS_ASSET_DIRECTORY}/LaunchLogo.imageset/${filename}`);
  }
}

function generateAndroidImages(): void {
  for (const [density, scale] of Object.entries(androidDensityScales)) {
    const iconPathPrefix = `${ANDROID_RESOURCE_DIRECTORY}/mipmap-${density}/ic_launcher`;
    const logoPath = `${ANDROID_RESOURCE_DIRECTORY}/drawable-${density}/launch_logo.png`;
    const adaptiveIconSize = ADAPTIVE_ICON_SIZE_DP * scale;
    renderPng(roundedIcon, LEGACY_ICON_SIZE_DP * scale, `${iconPathPrefix}.png`);
    renderPng(adaptiveForeground, adaptiveIconSize, `${iconPathPrefix}_foreground.png`);
    renderPng(monochromeForeground, adaptiveIconSize, `${iconPathPrefix}_monochrome.png`);
    renderPng(roundedIcon, LAUNCH_LOGO_SIZE_DP * scale, logoPath);
  }
}

generateIosImages();
generateAndroidImages();
