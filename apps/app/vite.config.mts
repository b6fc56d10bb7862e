import { routes, SOCKET_PATH } from '@anime/contract';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';

const apiRoots = new Set(
  [...Object.values(routes).map(({ path }) => path), SOCKET_PATH, '/openapi.json'].map((path) => path.split('/')[1]),
);
const apiPaths = `^/(${[...apiRoots].join('|')})([/?]|$)`;
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

export default defineConfig(({ mode }) => ({
  root: 'web',
  define: { __DEV__: JSON.stringify(mode === 'development'), global: 'globalThis' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
  server: {
    host: '127.0.0.1',
    proxy: { [apiPaths]: { target: `http://127.0.0.1:${process.env.PORT ?? 3000}`, ws: true } },
  },
  build: {
    outDir: '../../../dist/web',
    emptyOutDir: true,
    assetsInlineLimit: 0,
    chunkSizeWarningLimit: 2500,
    reportCompressedSize: false,
  },
  plugins: [
    react(),
    // A new version waits until every tab has closed, so a running page never loses its scripts.
    VitePWA({
      injectRegister: false,
      workbox: {
        globPatterns: ['**/*.{html,js,css,svg,woff2}'],
        maximumFileSizeToCacheInBytes: 16 * 1024 * 1024,
        navigateFallbackDenylist: [new RegExp(apiPaths)],
        clientsClaim: true,
      },
      manifest: {
        name: 'Guilda Anime',
        short_name: 'Guilda Anime',
        description: 'Catálogo de animes em português, lista que funciona sem internet e comunidade.',
        lang: 'pt-BR',
        display: 'standalone',
        background_color: '#121218',
        theme_color: '#121218',
        icons: [192, 512].map((size) => ({
          src: `/icon-${size}.png`,
          sizes: `${size}x${size}`,
          type: 'image/png',
          purpose: 'any maskable',
        })),
      },
    }),
  ],
}));
