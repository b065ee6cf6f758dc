import { execFileSync } from 'node:child_process';

import type { AndroidConfig, InfoPlist } from 'expo/config-plugins';

interface IntrospectedConfiguration {
  android: { package: string };
  ios: { bundleIdentifier: string; supportsTablet: boolean };
  _internal: {
    modResults: {
      android: {
        manifest: AndroidConfig.Manifest.AndroidManifest;
        strings: AndroidConfig.Resources.ResourceXML;
      };
      ios: { infoPlist: InfoPlist; expoPlist: object; entitlements: object };
    };
  };
  plugins: unknown[];
}

/** Runs every config plugin in memory, as `expo prebuild` does on disk. */
function introspectConfiguration(variant: string) {
  const output = execFileSync(
    process.execPath,
    ['node_modules/expo/bin/cli', 'config', '--type', 'introspect', '--json'],
    { encoding: 'utf8', env: { ...process.env, APP_VARIANT: variant, EXPO_NO_TELEMETRY: '1' } }
  );
  const config: IntrospectedConfiguration = JSON.parse(output);
  const { android, ios } = config._internal.modResults;
  const { manifest } = android.manifest;
  const permissions = manifest['uses-permission']!.map(({ $ }) => ({
    name: $['android:name'].replace('android.permission.', ''),
    isRemoved: $['tools:node'] === 'remove',
  }));

  return {
    config,
    permissions,
    application: manifest.application![0]!,
    strings: android.strings.resources.string!,
    ...ios,
  };
}

describe('the release configuration', () => {
  const { config, permissions, application, strings, infoPlist, expoPlist, entitlements } =
    introspectConfiguration('');

  describe('on Android', () => {
    it.each(['INTERNET', 'RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW'])('removes %s', (name) => {
      expect(permissions).toContainEqual({ name, isRemoved: true });
    });

    it('requests only storage and vibration in its own manifest', () => {
      const names = permissions.filter(({ isRemoved }) => !isRemoved).map(({ name }) => name);

      expect(names.sort()).toEqual(['READ_EXTERNAL_STORAGE', 'VIBRATE', 'WRITE_EXTERNAL_STORAGE']);
    });

    it('disables backup to Google Drive', () => {
      expect(application.$['android:allowBackup']).toBe('false');
    });

    it('disables the update service', () => {
      expect(application['meta-data']).toContainEqual({
        $: { 'android:name': 'expo.modules.updates.ENABLED', 'android:value': 'false' },
      });
    });

    it('allows every orientation', () => {
      expect(application.activity![0]!.$['android:screenOrientation']).toBe('unspecified');
    });

    it('delivers Back to JavaScript, where a changed form asks before it closes', () => {
      expect(application.$['android:enableOnBackInvokedCallback']).toBe('false');
    });

    it('does not mirror the layout on a right-to-left device', () => {
      expect(strings.find(({ $ }) => $.name === 'ExpoLocalization_supportsRTL')?._).toBe('false');
    });
  });

  describe('on iOS', () => {
    it('applies the plugin that excludes the documents directory from iCloud backup', () => {
      expect(config.plugins).toContain('./plugins/withICloudBackupExclusion');
    });

    it('has no iCloud or other entitlement', () => {
      expect(entitlements).toEqual({});
    });

    it('allows neither arbitrary loads nor local networking', () => {
      expect(infoPlist.NSAppTransportSecurity).toEqual({
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: false,
      });
    });

    it('disables the update service', () => {
      expect(expoPlist).toMatchObject({ EXUpdatesEnabled: false });
    });

    it('supports tablets', () => {
      expect(config.ios.supportsTablet).toBe(true);
    });

    it.each(['UISupportedInterfaceOrientations', 'UISupportedInterfaceOrientations~ipad'])(
      'lists every orientation in %s',
      (key) => {
        expect(infoPlist[key]).toEqual([
          'UIInterfaceOrientationPortrait',
          'UIInterfaceOrientationPortraitUpsideDown',
          'UIInterfaceOrientationLandscapeLeft',
          'UIInterfaceOrientationLandscapeRight',
        ]);
      }
    );

    it('has permission texts for the camera and the photo library only', () => {
      const entries = Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'));

      expect(Object.fromEntries(entries)).toEqual({
        NSCameraUsageDescription:
          'Chashni uses the camera to take a photo of a sweet for your catalog.',
        NSPhotoLibraryUsageDescription:
          'Chashni uses the photo you choose as the picture of a sweet.',
      });
    });
  });
});

describe('the development variant', () => {
  const { config, permissions, infoPlist } = introspectConfiguration('development');

  it('keeps INTERNET, to load the bundle from Metro', () => {
    expect(permissions).toContainEqual({ name: 'INTERNET', isRemoved: false });
  });

  it('still removes RECORD_AUDIO', () => {
    expect(permissions).toContainEqual({ name: 'RECORD_AUDIO', isRemoved: true });
  });

  it('allows local networking but no arbitrary loads', () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });

  it('has its own application id', () => {
    expect(config.android.package).toBe('app.chashni.dev');
    expect(config.ios.bundleIdentifier).toBe('app.chashni.dev');
  });
});
