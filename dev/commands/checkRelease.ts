import { Command } from 'commander';
import { buildSync } from 'esbuild';
import { functionsBundle } from '../../scripts/functionsBundle';
import { run } from '../../scripts/project';
import { refuseDevFiles } from '../release/devFiles';
import {
  bundleApp,
  compileWithHermes,
  nativeLibraries,
  platforms,
  type Platform,
} from '../release/phoneBuild';

/** The bytecode of an app that only imports Kervan's libraries. */
const LIBRARIES_MB = 7.6;
const TARGET_RATIO = 1.15;

function checkFunctions(): void {
  const { metafile } = buildSync({
    ...functionsBundle('backend'),
    metafile: true,
  });
  refuseDevFiles('The functions bundle', Object.keys(metafile.inputs));
  console.log('functions: nothing from dev/');
}

function checkAutolinking(): void {
  const libraries = nativeLibraries();
  for (const library of libraries) {
    const missing = platforms.find(platform => !library.platforms[platform]);
    if (missing) {
      throw new Error(`${library.name} is not linked on ${missing}.`);
    }
  }
  console.log(`autolinking: ${libraries.length} libraries on both platforms`);
}

function checkApp(platform: Platform): void {
  const { file, sources } = bundleApp(platform);
  refuseDevFiles(`The ${platform} bundle`, sources);
  const megabytes = compileWithHermes(file).bytes / 1e6;
  const ratio = megabytes / LIBRARIES_MB;
  console.log(
    `${platform}: nothing from dev/; ${megabytes.toFixed(2)} MB of bytecode,`,
    `${ratio.toFixed(2)} times the libraries' ${LIBRARIES_MB} MB`,
    `(${ratio <= TARGET_RATIO ? 'within' : 'OVER'} the target of ${TARGET_RATIO})`,
  );
}

run(
  new Command('check:release')
    .description('Build what ships, and fail if it holds anything from dev/.')
    .action(() => {
      checkFunctions();
      checkAutolinking();
      platforms.forEach(checkApp);
    }),
);
