import { buildSync } from 'esbuild';
import { functionsBundle } from './functionsBundle';

buildSync(functionsBundle('backend'));
