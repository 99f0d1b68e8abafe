import { serveWebApp } from '../../support/webApp';

/** Set APP_URL to test a running dev server instead of a fresh export. */
export default async function startWebApp() {
  if (process.env.APP_URL) {
    return undefined;
  }
  const webApp = await serveWebApp();
  process.env.APP_URL = webApp.url;
  return webApp.stop;
}
