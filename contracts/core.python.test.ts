import {
  ensureWebsocketsVendored,
  fakeHostScript,
  pythonExecutable,
} from '../scripts/blender/python';
import { startPluginProcess } from './conformance/pluginProcess';
import { defineConformanceTests } from './conformance/suite';

beforeAll(ensureWebsocketsVendored);

defineConformanceTests((ports) => startPluginProcess(pythonExecutable, [fakeHostScript], ports));
