export * from './cjk';
export * from './decodeText';
export * from './estimateTokens';
export * from './searchTokens';
