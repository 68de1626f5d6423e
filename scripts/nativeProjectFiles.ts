import configPlugins from 'expo/config-plugins.js';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import phoneSettings from '../phone-settings.json' with { type: 'json' };
import { PROJECT_ROOT, readProjectFile, resolveProjectPath } from './project.ts';

const { IOSConfig, XML } = configPlugins;

const XML_DIRECTORIES = ['android/app/src', 'ios/Unfurl', 'ios/Unfurl.xcodeproj/xcshareddata'];

function listFiles(directory: string, namePattern: RegExp): string[] {
  return readdirSync(resolveProjectPath(directory), { recursive: true, encoding: 'utf8' })
    .filter(fileName => namePattern.test(fileName))
    .map(fileName => path.join(directory, fileName));
}

export async function checkXmlSyntax(): Promise<string[]> {
  const filePaths = XML_DIRECTORIES.flatMap(directory =>
    listFiles(directory, /\.(xml|plist|xcprivacy|xcscheme)$/),
  );
  const errors = [];
  for (const filePath of filePaths) {
    try {
      await XML.parseXMLAsync(readProjectFile(filePath));
    } catch (error) {
      errors.push(`${filePath} does not parse: ${String(error)}`);
    }
  }
  return errors;
}

/** Gradle reads assets/fonts as a directory, but Xcode needs each font listed in two files. */
export function checkXcodeFonts(): string[] {
  const project = IOSConfig.XcodeUtils.getPbxproj(PROJECT_ROOT);
  const resources: { comment: string }[] = project.pbxResourcesBuildPhaseObj().files;
  const infoPlist = readProjectFile('ios/Unfurl/Info.plist');
  const errors = [];
  for (const fontPath of listFiles('assets/fonts', /\.ttf$/)) {
    const fileName = path.basename(fontPath);
    if (!resources.some(resource => resource.comment === `${fileName} in Resources`)) {
      errors.push(`${fileName} is not in the Copy Bundle Resources phase.`);
    }
    if (!infoPlist.includes(`<string>${fileName}</string>`)) {
      errors.push(`${fileName} is not in UIAppFonts in Info.plist.`);
    }
  }
  return errors;
}

/** Xcode build settings cannot read JSON, so the project repeats these two values. */
export function checkXcodeVersions(): string[] {
  const project = IOSConfig.XcodeUtils.getPbxproj(PROJECT_ROOT);
  const expectedValues = {
    MARKETING_VERSION: phoneSettings.version,
    CURRENT_PROJECT_VERSION: String(phoneSettings.buildNumber),
  };
  return Object.entries(expectedValues)
    .filter(([name, expected]) => String(project.getBuildProperty(name, 'Release')) !== expected)
    .map(([name, expected]) => `${name} in the Xcode project must be ${expected}.`);
}
