// What can be proved of the phone projects without their SDKs.
import { execa } from 'execa';
import assert from 'node:assert/strict';
import { existsSync, globSync, mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { dirname, join, resolve } from 'node:path';
import manifest from '../apps/app/package.json' with { type: 'json' };
import { pagePaths } from '../packages/contract/src/pages.ts';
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
    '../server/src/features/sharing/app-links.ts': `'${id}'`,
    'ios/Podfile': `target '${name}'`,
  };
  for (const [file, text] of Object.entries(expected)) assert.ok(read(file).includes(text), `${file} lacks ${text}`);
}

function checkReferences(): void {
  const project = read('ios/GuildaAnime.xcodeproj/project.pbxproj');
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  for (const path of project.match(/(?<=[ "])GuildaAnime\/[\w.]+/g) ?? []) {
    assert.ok(existsSync(join(APP, 'ios', path)), `the Xcode project names ${path}, which does not exist`);
  }
  for (const [, folder, name] of manifest.matchAll(/@(mipmap|drawable)\/(\w+)/g)) {
    assert.ok(globSync(`${APP}/android/app/src/main/res/${folder}*/${name}.*`).length > 0, `no ${folder} ${name}`);
  }
  const plists = read('ios/GuildaAnime/Info.plist') + read('ios/GuildaAnime/GuildaAnime.entitlements');
  for (const setting of ['LINK_HOST', 'GOOGLE_URL_SCHEME']) {
    assert.ok(plists.includes(`$(${setting})`) && project.includes(`${setting} = `), `${setting} is not set and used`);
  }
  for (const pathOf of Object.values(pagePaths)) {
    assert.ok(manifest.includes(`pathPrefix="${pathOf('')}"`), `${pathOf('')} does not open the Android app`);
  }
  const ads = JSON.parse(read('app.json'))['react-native-google-mobile-ads'];
  for (const platform of PLATFORMS) assert.match(ads[`${platform}_app_id`], /^ca-app-pub-\d+~\d+$/);
}

async function checkAutolinking(): Promise<void> {
  const { stdout } = await execa('react-native', ['config'], { cwd: APP, preferLocal: true });
  const linked = JSON.parse(stdout).dependencies;
  const native = Object.keys(manifest.dependencies).filter((name) => existsSync(`node_modules/${name}/android`));
  for (const platform of PLATFORMS) {
    for (const name of native) assert.ok(linked[name]?.platforms[platform], `${name} is not linked on ${platform}`);
  }
}

async function checkCodegen(platform: string): Promise<void> {
  const output = join(OUTPUT, `codegen-${platform}`);
  rmSync(output, { recursive: true, force: true });
  await execa('react-native', ['codegen', '--platform', platform, '--outputPath', output], {
    cwd: APP,
    preferLocal: true,
  });
  assert.ok(globSync(join(output, '**/*Notifee*')).length > 0, `codegen wrote no module for ${platform}`);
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
checkReferences();
await checkAutolinking();
for (const platform of PLATFORMS) {
  await checkCodegen(platform);
  await compileBundle(platform);
}
