// Checks the parts of the native projects that need neither platform's SDK.
import { existsSync, readdirSync, rmSync } from 'node:fs';
import packageJson from '../package.json' with { type: 'json' };
import { checkXcodeFonts, checkXcodeVersions, checkXmlSyntax } from './nativeProjectFiles.ts';
import {
  PLATFORMS,
  PROJECT_ROOT,
  readProjectFile,
  reportResult,
  resolveProjectPath,
  runNodeScript,
  type Platform,
} from './project.ts';

const nativePackageNames = Object.keys(packageJson.dependencies).filter(packageName =>
  ['build.gradle', 'build.gradle.kts'].some(fileName =>
    existsSync(resolveProjectPath(`node_modules/${packageName}/android/${fileName}`)),
  ),
);

/** settings.gradle and the Podfile run the same commands. */
function runAutolinking<Output>(command: string, platform: Platform): Output {
  const args = [command, '--json', `--platform=${platform}`];
  return JSON.parse(runNodeScript('node_modules/expo/bin/autolinking', args));
}

function checkAutolinking(platform: Platform): string[] {
  const reactNative = runAutolinking<{ dependencies: object }>('react-native-config', platform);
  const expo = runAutolinking<{ modules: { packageName: string }[] }>('resolve', platform);
  const linkedNames = new Set([
    ...Object.keys(reactNative.dependencies),
    ...expo.modules.map(expoModule => expoModule.packageName),
  ]);
  return nativePackageNames
    .filter(packageName => !linkedNames.has(packageName))
    .map(packageName => `${packageName} is not linked.`);
}

function checkCodegen(platform: Platform): string[] {
  const outputDirectory = resolveProjectPath(`build/codegen/${platform}`);
  rmSync(outputDirectory, { recursive: true, force: true });
  runNodeScript('node_modules/react-native/scripts/generate-codegen-artifacts.js', [
    `--path=${PROJECT_ROOT}`,
    `--targetPlatform=${platform}`,
    `--outputPath=${outputDirectory}`,
  ]);
  const outputPaths = readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' });
  const specNames: string[] = nativePackageNames
    .map(packageName => JSON.parse(readProjectFile(`node_modules/${packageName}/package.json`)))
    .filter(({ codegenConfig }) => codegenConfig && !codegenConfig.includesGeneratedCode)
    .map(({ codegenConfig }) => codegenConfig.name);
  return specNames
    .filter(specName => !outputPaths.some(outputPath => outputPath.includes(specName)))
    .map(specName => `${specName} produced no output.`);
}

for (const platform of PLATFORMS) {
  const packageCount = nativePackageNames.length;
  reportResult(`${platform} autolinking of ${packageCount} packages`, checkAutolinking(platform));
  reportResult(`${platform} codegen`, checkCodegen(platform));
}
reportResult('manifest, resource and plist syntax', await checkXmlSyntax());
reportResult('Xcode project', [...checkXcodeFonts(), ...checkXcodeVersions()]);
