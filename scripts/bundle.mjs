// Builds each phone's release bundle to Hermes bytecode, as the native builds do, with no SDK.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

const ROOT = path.join(import.meta.dirname, '..');
const TOOLING = /^\/(dev|test|bench)\//;

const { resolve } = createRequire(import.meta.url);
const HERMESC = path.join(
  path.dirname(resolve('hermes-compiler/package.json')),
  'hermesc',
  { darwin: 'osx-bin', linux: 'linux64-bin', win32: 'win64-bin' }[process.platform],
  'hermesc',
);

function run(program, args) {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  execFileSync(program, args, { cwd: ROOT, env, stdio: 'inherit' });
}

/** The source map names every shipped module by its path from the project's root. */
function checkModules(platform, sourceMap) {
  const { sources } = JSON.parse(readFileSync(sourceMap, 'utf8'));
  const modules = sources.map(source => source.replace(ROOT, '').replaceAll('\\', '/'));
  if (!modules.includes('/App.tsx')) {
    throw new Error(`The ${platform} source map does not name /App.tsx, so it cannot be checked.`);
  }
  const tooling = modules.filter(name => TOOLING.test(name));
  if (tooling.length > 0) {
    throw new Error(`The ${platform} release holds tooling: ${tooling.join(', ')}`);
  }
  return modules.length;
}

for (const platform of ['ios', 'android']) {
  const folder = path.join(ROOT, 'build', platform);
  const script = path.join(folder, 'index.js');
  const sourceMap = `${script}.map`;
  const bytecode = path.join(folder, 'index.hbc');
  rmSync(folder, { recursive: true, force: true });
  mkdirSync(folder, { recursive: true });

  run(process.execPath, [
    resolve('expo/bin/cli'),
    'export:embed',
    ...['--platform', platform, '--entry-file', 'index.js', '--dev', 'false', '--minify', 'false'],
    ...['--bundle-output', script, '--sourcemap-output', sourceMap, '--assets-dest', folder],
  ]);
  const count = checkModules(platform, sourceMap);
  run(HERMESC, ['-emit-binary', '-O', '-w', '-out', bytecode, script]);

  const megabytes = (statSync(bytecode).size / 1e6).toFixed(1);
  console.log(`${platform}: ${count} modules, ${megabytes} MB, ${path.relative(ROOT, bytecode)}`);
}
