import { linkedScreens } from '@coulisses/contract/linked-screens';
import type { ConfigContext, ExpoConfig } from 'expo/config';

/** All are tied to the account, serve the app's own functions, and track no one. The place is the chosen city. */
const collectedData = [
  'Name',
  'EmailAddress',
  'CoarseLocation',
  'PhotosorVideos',
  'EmailsOrTextMessages',
  'OtherUserContent',
  'UserID',
  'DeviceID',
  'PurchaseHistory',
  'SearchHistory',
];

/** Apple's reasons for the system calls that the libraries make. Its check can miss those in a library's own manifest. */
const accessedApis = {
  DiskSpace: ['85F4.1', 'E174.1'],
  FileTimestamp: ['0A2A.1', '3B52.1', 'C617.1'],
  SystemBootTime: ['35F9.1'],
  UserDefaults: ['CA92.1'],
};

const privacyManifests = {
  NSPrivacyTracking: false,
  NSPrivacyTrackingDomains: [],
  NSPrivacyCollectedDataTypes: collectedData.map((type) => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
    NSPrivacyCollectedDataTypeLinked: true,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
  })),
  NSPrivacyAccessedAPITypes: Object.entries(accessedApis).map(([category, reasons]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: reasons,
  })),
};

function linkFilter(host: string): NonNullable<ExpoConfig['android']>['intentFilters'] {
  const data = linkedScreens.flatMap((name) => [
    { scheme: 'https', host, path: `/${name}` },
    { scheme: 'https', host, pathPrefix: `/${name}/` },
  ]);
  return [{ action: 'VIEW', autoVerify: true, category: ['BROWSABLE', 'DEFAULT'], data }];
}

/** Adds to `app.json` what depends on who publishes the app. See docs/phone-build.md. */
export default function configure({ config }: ConfigContext): Partial<ExpoConfig> {
  const { EXPO_PUBLIC_API_URL, EAS_PROJECT_ID, EAS_BUILD_PROFILE, APP_IDENTIFIER, GOOGLE_SERVICES_JSON } = process.env;
  const host = EXPO_PUBLIC_API_URL?.startsWith('https://') ? new URL(EXPO_PUBLIC_API_URL).hostname : undefined;
  const projectId = EAS_PROJECT_ID ?? config.extra?.eas?.projectId;
  if (EAS_BUILD_PROFILE === 'production' && !(host && projectId)) {
    throw new Error(
      'A store build needs an https EXPO_PUBLIC_API_URL, and EAS_PROJECT_ID, without which no push arrives.',
    );
  }
  return {
    ...config,
    extra: { ...config.extra, eas: { projectId } },
    ios: {
      ...config.ios,
      bundleIdentifier: APP_IDENTIFIER ?? config.ios?.bundleIdentifier,
      associatedDomains: host ? [`applinks:${host}`] : undefined,
      privacyManifests,
    },
    android: {
      ...config.android,
      package: APP_IDENTIFIER ?? config.android?.package,
      intentFilters: host ? linkFilter(host) : undefined,
      googleServicesFile: GOOGLE_SERVICES_JSON,
    },
  };
}
