// Builds the release JavaScript bundle of each platform, as Gradle and Xcode do.
import { rmSync, statSync } from 'node:fs';
import { checkBundleSources } from './bundleSources.ts';
import {
  PLATFORMS,
  readProjectFile,
  reportResult,
  resolveProjectPath,
  runCommand,
  runNodeScript,
  type Platform,
} from './project.ts';

const HERMESC_PATHS: Record<string, string> = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

function printFileSize(filePath: string): void {
  const megabytes = statSync(resolveProjectPath(filePath)).size / 1_000_000;
  console.log(`${filePath}: ${megabytes.toFixed(1)} MB`);
}

/** Returns the bundle's path, relative to the project root. */
function buildBundle(platform: Platform): string {
  const outputDirectory = `build/bundles/${platform}`;
  const bundlePath = `${outputDirectory}/main.jsbundle`;
  rmSync(resolveProjectPath(outputDirectory), { recursive: true, force: true });
  runNodeScript('node_modules/expo/bin/cli', [
    'export:embed',
    ...['--platform', platform],
    ...['--dev', 'false'],
    ...['--minify', 'false'],
    ...['--entry-file', resolveProjectPath('index.js')],
    ...['--bundle-output', bundlePath],
    ...['--sourcemap-output', `${bundlePath}.map`],
    ...['--assets-dest', outputDirectory],
  ]);
  printFileSize(bundlePath);
  return bundlePath;
}

function compileBytecode(bundlePath: string): void {
  const host = `${process.platform}-${process.arch}`;
  const hermescPath = HERMESC_PATHS[host];
  if (hermescPath === undefined) {
    console.warn(`skipped: bytecode compilation, because hermesc has no ${host} build`);
    return;
  }
  const compilerPath = resolveProjectPath(`node_modules/hermes-compiler/hermesc/${hermescPath}`);
  const bytecodePath = `${bundlePath}.hbc`;
  runCommand(compilerPath, ['-emit-binary', '-O', '-w', `-out=${bytecodePath}`, bundlePath]);
  printFileSize(bytecodePath);
}

for (const platform of PLATFORMS) {
  console.log(`Bundling for ${platform}`);
  const bundlePath = buildBundle(platform);
  compileBytecode(bundlePath);
  const sourceMap: { sources: string[] } = JSON.parse(readProjectFile(`${bundlePath}.map`));
  reportResult(`${platform} bundle sources`, checkBundleSources(sourceMap.sources));
}
