export interface LicenseNotice {
  name: string;
  /** Empty for a font or a data file. */
  version: string;
  /** An SPDX expression. */
  license: string;
  text: string;
}

/** The format of assets/licenses/notices.json, which stores each distinct text once. */
export interface NoticeFile {
  notices: (Omit<LicenseNotice, 'text'> & { textIndex: number })[];
  texts: string[];
}

/** The file is about 500 KB, so it is evaluated only on demand. `npm run licenses` generates it. */
export async function loadLicenseNotices(): Promise<LicenseNotice[]> {
  const { noticeFile } = await import('./noticeFile');
  const { notices, texts }: NoticeFile = noticeFile;
  return notices.map(({ textIndex, ...notice }) => ({ ...notice, text: texts[textIndex] ?? '' }));
}
