import { relative, sep } from 'node:path';

/** Takes a build's source files, absolute or relative to the project. */
export function refuseDevFiles(build: string, sources: string[]): void {
  const files = sources.map(source => relative('.', source));
  const within = (folder: string) =>
    files.filter(file => file.startsWith(folder + sep));

  // Every build uses the domain. If it seems not to, dev/ would be missed too.
  if (within('domain').length === 0) {
    throw new Error(`${build}: cannot tell which files went into it.`);
  }
  const devFiles = within('dev');
  if (devFiles.length > 0) {
    throw new Error(`${build} must not contain ${devFiles.join(', ')}.`);
  }
}
