// What can be proved of the phone projects without their SDKs.
import { execa } from 'execa';
import assert from 'node:assert/strict';
import { existsSync, mkdirSync, readFileSync, statSync } from 'node:fs';
import { dirname, join, resolve } from 'node:path';
import manifest from '../apps/app/package.json' with { type: 'json' };
import { run } from './run.ts';

const APP = 'apps/app';
const OUTPUT = resolve('.cache/native');
const PLATFORMS = ['android', 'ios'] as const;
const HERMESC = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`;

const read = (path: string): string => readFileSync(join(APP, path), 'utf8');

function checkGradlePaths(): void {
  for (const file of ['android/settings.gradle', 'android/app/build.gradle']) {
    const paths = read(file).match(/[./]+node_modules[^"']*/g) ?? [];
    assert.ok(paths.length >= 2, `${file} names no hoisted path`);
    for (const path of paths) assert.ok(existsSync(join(APP, dirname(file), path)), `${file}: ${path} does not exist`);
  }
}

function checkNames(): void {
  const { name } = JSON.parse(read('app.json'));
  const id = /applicationId "(.+)"/.exec(read('android/app/build.gradle'))?.[1] ?? '';
  const expected = {
    [`android/app/src/main/java/${id.replaceAll('.', '/')}/MainActivity.kt`]: `"${name}"`,
    [`ios/${name}/SceneDelegate.swift`]: `withModuleName: "${name}"`,
    [`ios/${name}.xcodeproj/project.pbxproj`]: `PRODUCT_BUNDLE_IDENTIFIER = ${id};`,
    'ios/Podfile': `target '${name}'`,
  };
  for (const [file, text] of Object.entries(expected)) assert.ok(read(file).includes(text), `${file} lacks ${text}`);
}

async function checkAutolinking(): Promise<void> {
  const { stdout } = await execa('react-native', ['config'], { cwd: APP, preferLocal: true });
  const linked = JSON.parse(stdout).dependencies;
  const native = Object.keys(manifest.dependencies).filter((name) => existsSync(`node_modules/${name}/android`));
  for (const platform of PLATFORMS) {
    for (const name of native) assert.ok(linked[name]?.platforms[platform], `${name} is not linked on ${platform}`);
  }
}

async function compileBundle(platform: string): Promise<void> {
  const bundle = join(OUTPUT, `${platform}.js`);
  const options = ['--platform', platform, '--dev', 'false', '--minify', 'false', '--entry-file', 'index.js'];
  await run('react-native', ['bundle', ...options, '--bundle-output', bundle], {
    cwd: APP,
    env: { BACKEND_URL: 'https://exemplo.test' },
  });
  assert.ok(readFileSync(bundle, 'utf8').includes('"https://exemplo.test"'), 'BACKEND_URL is not in the bundle');
  await run(HERMESC, ['-emit-binary', '-O', '-w', '-out', `${bundle}.hbc`, bundle]);
  console.log(`${platform}: ${(statSync(`${bundle}.hbc`).size / 1e6).toFixed(1)} MB of Hermes bytecode`);
}

mkdirSync(OUTPUT, { recursive: true });
checkGradlePaths();
checkNames();
await checkAutolinking();
for (const platform of PLATFORMS) await compileBundle(platform);
