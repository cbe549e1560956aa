const releaseSourcePattern = /^(index\.js$|(app|package)\.json$|(src|assets|node_modules)\/)/;
const testFilePattern = /^src\/.*\.(test|fixture)\.tsx?$/;
const previewPackagePattern = /^node_modules\/(react-native-web|react-dom|better-sqlite3)\//;

/**
 * Throws when a bundle contains anything but the app and its dependencies, such as a file from
 * dev/, test/ or bench/. `sourcePaths` are relative to the project.
 */
export function assertReleaseSources(sourcePaths: readonly string[]): void {
  if (!sourcePaths.includes('src/App.tsx')) {
    throw new Error('sourcePaths does not include src/App.tsx');
  }
  const unexpectedPaths = sourcePaths.filter(
    path =>
      !releaseSourcePattern.test(path) ||
      testFilePattern.test(path) ||
      previewPackagePattern.test(path)
  );
  if (unexpectedPaths.length > 0) {
    throw new Error(`the release bundle contains ${unexpectedPaths.join(', ')}`);
  }
}
