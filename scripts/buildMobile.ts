import path from 'node:path';

import { exportBundles } from './mobile/exportBundles';
import { verifyBundles } from './mobile/verifyBundles';

const projectDirectory = path.join(__dirname, '../apps/mobile');
const outputDirectory = path.join(__dirname, '../dist/mobile');

exportBundles(outputDirectory, { projectDirectory, stdio: 'inherit' });
verifyBundles(outputDirectory);
console.log('The release bundles contain no module from dev/ or test/.');
