import { fileURLToPath } from 'node:url';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { VitePWA, type VitePWAOptions } from 'vite-plugin-pwa';

const SOURCE_EXTENSIONS = ['.mjs', '.js', '.ts', '.tsx'];
// React Native libraries keep their browser implementations in `.web.*` files.
const extensions = [
  ...SOURCE_EXTENSIONS.map((extension) => `.web${extension}`),
  ...SOURCE_EXTENSIONS,
  '.json',
];

// Automatic splitting makes over a hundred tiny chunks, all of which a signed-in device fetches.
// A group also takes its modules' dependencies, unless an earlier group already has them.
const chunkGroups = [
  { name: 'app', tags: ['$initial' as const] },
  { name: 'sign-in', test: /[\\/]SignInScreen\.tsx$/ },
  { name: 'home', test: /[\\/]HomeScreen\.tsx$/ },
  { name: 'screens', test: /src[\\/]screens/ },
];

const pwaOptions: Partial<VitePWAOptions> = {
  // web/serviceWorker.ts decides when to register the worker and when an update takes over.
  injectRegister: false,
  includeManifestIcons: false,
  manifest: {
    name: 'Children Savings',
    short_name: 'Savings',
    description: 'A pretend family bank where children watch their savings grow.',
    theme_color: '#EEF3E6',
    background_color: '#EEF3E6',
    icons: [
      { src: '/icon-192.png', sizes: '192x192', type: 'image/png' },
      { src: '/icon-512.png', sizes: '512x512', type: 'image/png' },
      { src: '/icon-maskable-512.png', sizes: '512x512', type: 'image/png', purpose: 'maskable' },
    ],
  },
  workbox: {
    globPatterns: ['index.html', 'icon.svg', 'assets/*.{js,css,png,woff2}'],
    navigateFallbackDenylist: [/^\/health$/, /^[^?]*\.\w+(\?|$)/],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
  },
};

export default defineConfig(({ mode }) => ({
  root: fileURLToPath(new URL('web', import.meta.url)),
  plugins: [react(), VitePWA(pwaOptions)],
  define: {
    global: 'globalThis',
    __DEV__: JSON.stringify(mode !== 'production'),
  },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions,
  },
  optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
  build: {
    outDir: '../dist',
    emptyOutDir: true,
    rolldownOptions: { output: { codeSplitting: { groups: chunkGroups } } },
    reportCompressedSize: false,
    // A browser test bounds the compressed size of the first visit instead.
    chunkSizeWarningLimit: 1000,
  },
}));
