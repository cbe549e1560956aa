export * from './cjk';
export * from './decodeText';
export * from './estimateTokens';
export * from './searchTokens';
export * from './truncateText';
export * from './joinCaption';
