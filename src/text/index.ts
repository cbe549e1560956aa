export * from './cjk';
export * from './createFileName';
export * from './decodeText';
export * from './estimateTokens';
export * from './searchTokens';
export * from './truncateText';
export * from './formatIsoDate';
export * from './joinCaption';
