import path from 'node:path';

import { writeAddonArchive } from './archive';

console.log(`Wrote ${writeAddonArchive(path.resolve(__dirname, '../../dist'))}`);
