import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { LicenseNotice, NoticeFile } from '../../src/settings/licenseNotices';
import { PROJECT_DIRECTORY } from '../projectPaths';

const LICENSE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'assets/licenses');
export const NOTICE_FILE_PATH = path.join(LICENSE_DIRECTORY, 'notices.json');
const STANDARD_TEXT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'scripts/licenses/standardTexts');

const LICENSE_FILE_PATTERN = /^(licen[cs]e|copying|notice)/i;

const bundledAssets = [
  { name: 'Inter', license: 'OFL-1.1', fileName: 'Inter.txt' },
  { name: 'JetBrains Mono', license: 'OFL-1.1', fileName: 'JetBrainsMono.txt' },
  { name: 'Adobe CMaps', license: 'BSD-3-Clause', fileName: 'AdobeCMaps.txt' },
];

interface LockedPackage {
  version: string;
  license?: string;
  dev?: boolean;
  optional?: boolean;
  devOptional?: boolean;
}

interface PackageManifest {
  author?: string | { name: string };
  repository?: string | { url: string };
}

/** Collects the licences of the bundled assets and of the production dependency tree. */
export function collectNotices(): NoticeFile {
  const notices = [...listAssetNotices(), ...listPackageNotices()];
  const texts = [...new Set(notices.map(notice => notice.text))];
  return {
    notices: notices.map(({ text, ...notice }) => ({ ...notice, textIndex: texts.indexOf(text) })),
    texts,
  };
}

function listAssetNotices(): LicenseNotice[] {
  return bundledAssets.map(({ name, license, fileName }) => ({
    name,
    version: '',
    license,
    text: readLicenseText(path.join(LICENSE_DIRECTORY, fileName)),
  }));
}

function listPackageNotices(): LicenseNotice[] {
  const lockfileJson = readFileSync(path.join(PROJECT_DIRECTORY, 'package-lock.json'), 'utf8');
  const { packages } = JSON.parse(lockfileJson) as { packages: Record<string, LockedPackage> };
  const noticesById = new Map<string, LicenseNotice>();

  for (const [packagePath, lockedPackage] of Object.entries(packages)) {
    const { version, license = '', dev, optional, devOptional } = lockedPackage;
    // Which optional packages are installed depends on the build machine.
    if (packagePath === '' || dev || optional || devOptional) continue;
    const name = packagePath.replace(/^.*node_modules\//, '');
    const directory = path.join(PROJECT_DIRECTORY, packagePath);
    const text = readPackageLicenses(directory) || createStandardNotice(directory, license);
    noticesById.set(`${name}@${version}`, { name, version, license, text });
  }
  return [...noticesById.values()].sort((first, second) =>
    first.name.localeCompare(second.name, 'en')
  );
}

function readPackageLicenses(packageDirectory: string): string {
  return readdirSync(packageDirectory)
    .filter(fileName => LICENSE_FILE_PATTERN.test(fileName))
    .sort()
    .map(fileName => readLicenseText(path.join(packageDirectory, fileName)))
    .join('\n\n');
}

/** For a package without a licence file. Of a choice such as "(MIT OR ISC)", takes the first. */
function createStandardNotice(packageDirectory: string, license: string): string {
  const manifestJson = readFileSync(path.join(packageDirectory, 'package.json'), 'utf8');
  const { author, repository } = JSON.parse(manifestJson) as PackageManifest;
  const [licenseId] = license.replace('(', '').split(' OR ');
  return [
    author && `Author: ${typeof author === 'string' ? author : author.name}`,
    repository && `Source: ${typeof repository === 'string' ? repository : repository.url}`,
    `The package has no licence file. This is the standard text of its ${licenseId} licence.`,
    readLicenseText(path.join(STANDARD_TEXT_DIRECTORY, `${licenseId}.txt`)),
  ]
    .filter(Boolean)
    .join('\n\n');
}

/** Joins lines that were wrapped at a fixed column, so that the text can wrap to a phone's width. */
function readLicenseText(filePath: string): string {
  return readFileSync(filePath, 'utf8')
    .split('\n')
    .map(line => line.trim())
    .join('\n')
    .replace(/(?<=.{56})\n(?=[\w"(])/g, ' ')
    .trim();
}
