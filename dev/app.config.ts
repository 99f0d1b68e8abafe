import path from 'node:path';

import { getConfig } from 'expo/config';

const appRoot = path.join(__dirname, '../apps/mobile');

export default getConfig(appRoot, { isPublicConfig: true }).exp;
