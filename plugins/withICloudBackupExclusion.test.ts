import { execFileSync } from 'node:child_process';

import { addBackupExclusion } from './withICloudBackupExclusion';

/** The AppDelegate that `expo prebuild` starts from. */
const TEMPLATE_SOURCE = execFileSync(
  'tar',
  ['-xzOf', 'node_modules/expo/template.tgz', 'package/ios/HelloWorld/AppDelegate.swift'],
  { encoding: 'utf8' }
);

const GENERATED_BLOCK = /\/\/ @generated begin[^\n]*\n(.*)\n\/\/ @generated end[^\n]*\n/s;

it('sets isExcludedFromBackup on the documents directory', () => {
  const [, insertedSource] = addBackupExclusion(TEMPLATE_SOURCE).split(GENERATED_BLOCK);

  expect(insertedSource).toMatch(
    /\.documentDirectory.*isExcludedFromBackup = true.*documentsUrl\.setResourceValues/s
  );
});

it('inserts the code just before the launch method returns', () => {
  const [, , followingSource] = addBackupExclusion(TEMPLATE_SOURCE).split(GENERATED_BLOCK);

  expect(followingSource?.split('\n')[0]).toBe(
    '    return super.application(application, didFinishLaunchingWithOptions: launchOptions)'
  );
});

it('leaves the rest of the template unchanged', () => {
  expect(addBackupExclusion(TEMPLATE_SOURCE).replace(GENERATED_BLOCK, '')).toBe(TEMPLATE_SOURCE);
});

it('changes nothing in a second prebuild', () => {
  const source = addBackupExclusion(TEMPLATE_SOURCE);

  expect(addBackupExclusion(source)).toBe(source);
});

it('fails the prebuild if the AppDelegate has no launch method', () => {
  expect(() => addBackupExclusion('class AppDelegate {}')).toThrow('Failed to match');
});
