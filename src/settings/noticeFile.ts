// Import this module with `import()`. Importing JSON that way gives a different shape per bundler.
export { default as noticeFile } from '../../assets/licenses/notices.json';
