// Starts the media tool from a bundle, which loads several times faster than its sources do through tsx.
const { spawnSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const { build } = require('esbuild');

const projectDirectory = path.resolve(__dirname, '../..');
const COMMANDS_WITH_ENGINE = ['measure', 'render', 'pack'];

function buildEngine() {
  const { status } = spawnSync(process.execPath, ['--import', 'tsx', 'tools/wasm/build.ts'], {
    cwd: projectDirectory,
    stdio: 'inherit',
  });
  if (status !== 0) process.exit(status ?? 1);
}

async function runMediaTool() {
  if (COMMANDS_WITH_ENGINE.includes(process.argv[2])) buildEngine();
  // The bundle is as deep as tools/wasm/paths.ts, which finds the project from `__dirname`.
  const bundlePath = path.join(projectDirectory, 'build/media', `${process.pid}.cjs`);
  await build({
    entryPoints: [path.join(__dirname, 'main.ts')],
    outfile: bundlePath,
    bundle: true,
    platform: 'node',
    external: ['libflacjs'],
    // With its `sideEffects: false` applied, esbuild leaves out the initialisation of music-metadata.
    ignoreAnnotations: true,
  });
  // npm starts a script in the project directory, but file arguments are relative to the caller's.
  if (process.env.npm_lifecycle_event === 'media') process.chdir(process.env.INIT_CWD ?? '.');
  try {
    require(bundlePath);
  } finally {
    fs.rmSync(bundlePath);
  }
}

void runMediaTool();
