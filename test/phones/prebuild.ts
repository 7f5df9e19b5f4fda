// Generates the Android and iOS projects in a scratch folder, and reads them. It needs neither platform's SDK.
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import plist from '@expo/plist';
import { XML } from 'expo/config-plugins';

const ROOT = join(__dirname, '../..');
const INPUTS = ['app.json', 'package.json', 'plugins', 'assets/images'];
const MANIFEST = 'src/main/AndroidManifest.xml';

const node = (cwd, ...args) => execFileSync(process.execPath, args, { cwd, encoding: 'utf8', stdio: 'pipe' });
const read = (...path) => readFileSync(join(...path), 'utf8');
const readXml = (...path) => XML.parseXMLAsync(read(...path));

/** The manifests that Gradle will merge into the app's, of Expo's modules and of React Native's. */
function libraryManifests() {
  const linked = (command) =>
    JSON.parse(node(ROOT, require.resolve('expo/bin/autolinking'), command, '--platform', 'android', '--json'));
  const projects = [
    ...linked('resolve').modules.flatMap((module) => module.projects),
    ...Object.values(linked('react-native-config').dependencies).map(({ platforms }) => platforms.android),
  ];
  const paths = projects.map(({ sourceDir }) => join(sourceDir, MANIFEST)).filter(existsSync);
  return Promise.all(paths.map(async (path) => (await readXml(path)).manifest));
}

function mergedPermissions(app, libraries) {
  const declared = (manifest) => (manifest?.['uses-permission'] ?? []).map(({ $ }) => $);
  const removed = declared(app).filter((permission) => permission['tools:node'] === 'remove');
  const names = new Set([app, ...libraries].flatMap(declared).map((permission) => permission['android:name']));
  for (const permission of removed) names.delete(permission['android:name']);
  return [...names].map((name) => name.replace('android.permission.', '')).sort();
}

async function readAndroid(folder) {
  const { manifest } = await readXml(folder, MANIFEST);
  const { resources } = await readXml(folder, 'src/main/res/values/strings.xml');
  return {
    application: manifest.application[0],
    permissions: mergedPermissions(manifest, await libraryManifests()),
    strings: Object.fromEntries(resources.string.map(({ $, _: text }) => [$.name, text])),
    gradle: read(folder, 'build.gradle'),
  };
}

function readIos(folder) {
  const project = readdirSync(folder).find((name) => name.endsWith('.xcodeproj'));
  const target = project.replace('.xcodeproj', '');
  return {
    info: plist.parse(read(folder, target, 'Info.plist')),
    entitlements: plist.parse(read(folder, target, `${target}.entitlements`)),
    xcodeProject: read(folder, project, 'project.pbxproj'),
  };
}

export async function prebuild() {
  const scratch = mkdtempSync(join(tmpdir(), 'prebuild-'));
  try {
    for (const input of INPUTS) cpSync(join(ROOT, input), join(scratch, input), { recursive: true });
    symlinkSync(join(ROOT, 'node_modules'), join(scratch, 'node_modules'), 'junction');
    node(scratch, join(ROOT, 'scripts/setup/expo.mjs'), 'prebuild', '--no-install');
    return { android: await readAndroid(join(scratch, 'android/app')), ios: readIos(join(scratch, 'ios')) };
  } finally {
    rmSync(scratch, { recursive: true });
  }
}
