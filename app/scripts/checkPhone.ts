import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join, relative, resolve } from 'node:path';

// All that can be checked of the phone app without the Android SDK or Xcode. Run from the repository's root.

const PLATFORMS = ['android', 'ios'] as const;
const HERMES_FOLDERS: Partial<Record<NodeJS.Platform, string>> = { darwin: 'osx-bin', win32: 'win64-bin' };

const app = resolve('app');
const packages = resolve('node_modules');
const scratch = mkdtempSync(join(tmpdir(), 'online-classes-'));

const read = (path: string) => readFileSync(resolve(app, path), 'utf8');
const reactNative = (...args: string[]) =>
  execFileSync(process.execPath, [join(packages, 'react-native/cli.js'), ...args], {
    cwd: app,
    encoding: 'utf8',
    stdio: 'pipe',
    maxBuffer: Infinity,
  });

function checkGradlePaths() {
  for (const file of ['android/settings.gradle', 'android/app/build.gradle']) {
    const paths = [...read(file).matchAll(/\b(?:file|includeBuild)\(["']([^"']+)["']\)/g)].map(
      ([, path = '']) => path,
    );
    assert(paths.length > 0, `${file} names no path`);
    for (const path of paths)
      assert(existsSync(join(app, dirname(file), path)), `${file} names ${path}, which does not exist`);
  }
}

/** Native code finds these by name while it runs, so no compiler would notice one that is wrong. */
function checkNames() {
  const expected = {
    'android/app/build.gradle': 'entryFile = file("../../entry/native.ts")',
    'android/app/src/main/java/com/onlineclasses/MainApplication.kt': 'jsMainModulePath = "dev/native"',
    'ios/.xcode.env': 'ENTRY_FILE=entry/native.ts',
    'ios/OnlineClasses/SceneDelegate.swift': 'forBundleRoot: "dev/native"',
    'android/app/src/main/java/com/onlineclasses/LiveClassService.kt': 'HeadlessJsTaskConfig("liveClass"',
    'adapters/native/holdDevice.ts': "registerHeadlessTask('liveClass'",
    'android/app/src/main/res/drawable/ic_notification.xml': '<vector',
  };
  for (const [file, line] of Object.entries(expected))
    assert(read(file).includes(line), `${file} must hold ${line}`);
}

function checkAutolinking() {
  const linked = (
    JSON.parse(reactNative('config')) as {
      dependencies: Record<string, { platforms: Record<string, unknown> }>;
    }
  ).dependencies;
  const { dependencies } = JSON.parse(read('package.json')) as { dependencies: object };
  for (const name of Object.keys(dependencies)) {
    for (const platform of PLATFORMS) {
      const hasNativeCode = existsSync(join(packages, name, platform));
      assert(!hasNativeCode || linked[name]?.platforms[platform], `${name} is not linked on ${platform}`);
    }
  }
}

function bundle(platform: string, entry: 'entry' | 'dev') {
  const output = join(scratch, `${entry}.${platform}.js`);
  reactNative(
    'bundle',
    '--platform',
    platform,
    '--dev',
    'false',
    '--minify',
    'false',
    '--entry-file',
    `${entry}/native.ts`,
    '--bundle-output',
    output,
    '--sourcemap-output',
    `${output}.map`,
  );
  const { sections } = JSON.parse(read(`${output}.map`)) as { sections: { map: { sources: string[] } }[] };
  const sources = sections.flatMap(({ map }) => map.sources);
  return {
    output,
    standIns: sources
      .map((source) => relative(app, source))
      .filter((source) => /^(dev|test)[\\/]/.test(source)),
  };
}

function checkRelease(platform: string) {
  const { output, standIns } = bundle(platform, 'entry');
  assert.deepEqual(standIns, [], `The ${platform} release bundle holds stand-ins: ${standIns.join(', ')}`);
  assert(
    bundle(platform, 'dev').standIns.length > 0,
    'The search for stand-ins finds none even in the dev bundle',
  );

  const hermesc = join(
    packages,
    'hermes-compiler/hermesc',
    HERMES_FOLDERS[process.platform] ?? 'linux64-bin',
    'hermesc',
  );
  execFileSync(hermesc, ['-O0', '-w', '-emit-binary', '-out', `${output}.hbc`, output]);

  const generated = join(scratch, platform);
  reactNative('codegen', '--platform', platform, '--outputPath', generated);
  assert(readdirSync(generated).length > 0, `Codegen wrote nothing for ${platform}`);
  console.log(
    `${platform}: bundle, bytecode (${(statSync(`${output}.hbc`).size / 1e6).toFixed(1)} MB unoptimised) and codegen pass, with no stand-in`,
  );
}

try {
  checkGradlePaths();
  checkNames();
  checkAutolinking();
  console.log('Gradle paths, names and autolinking pass');
  PLATFORMS.forEach(checkRelease);
} finally {
  rmSync(scratch, { recursive: true });
}
