import cMaps from '../../../assets/cmaps/cmaps.json';

/** Packed CMaps in base64. Load this module with `import()`, so that launch does not evaluate it. */
export const cMapsByFileName: Record<string, string> = cMaps;
