// Gradle and Xcode run this in every release build.
import phoneSettings from '../phone-settings.json' with { type: 'json' };
import { checkXcodeVersions } from './nativeProjectFiles.ts';
import { reportResult } from './project.ts';
import { validateReleaseSettings } from './releaseSettings.ts';

reportResult('phone-settings.json for a release build', [
  ...validateReleaseSettings(phoneSettings),
  ...checkXcodeVersions(),
]);
