import { fileURLToPath } from 'node:url';
import { createServer, type ProxyOptions, type ViteDevServer } from 'vite';

export const VITE_CONFIG = fileURLToPath(
  new URL('../preview/vite.config.mjs', import.meta.url),
);

export function apiProxy(apiUrl: string): Record<string, ProxyOptions> {
  return {
    '/api/': { target: apiUrl, rewrite: path => path.replace('/api', '') },
  };
}

/** Serves the app in a browser, and passes its calls on to the server. */
export async function startPreview(
  apiUrl: string,
  port: number,
): Promise<ViteDevServer> {
  const preview = await createServer({
    configFile: VITE_CONFIG,
    server: { host: '127.0.0.1', port, proxy: apiProxy(apiUrl) },
  });
  return preview.listen();
}
