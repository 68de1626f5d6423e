const FORBIDDEN_DIRECTORIES = ['/dev/', '/test/', '/bench/', '/server/', '/scripts/'];

/** `sources` comes from Metro's source map, where "/" is the project root. */
export function checkBundleSources(sources: string[]): string[] {
  // Without this, a change in the source map's path format would make the check always pass.
  if (!sources.includes('/App.tsx')) return ['/App.tsx is not in the source map.'];
  return sources
    .filter(source => FORBIDDEN_DIRECTORIES.some(directory => source.startsWith(directory)))
    .map(source => `${source} must not be in a release bundle.`);
}
