import react from '@vitejs/plugin-react';
import {defineConfig} from 'vite';
import svgr from 'vite-plugin-svgr';

const SOURCE_EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js'];
// React Native libraries ship `.web.*` variants, and JSX in `.js` files.
const extensions = [
  ...SOURCE_EXTENSIONS.map(extension => `.web${extension}`),
  ...SOURCE_EXTENSIONS,
  '.json',
];
const moduleTypes = {'.js': 'jsx'} as const;

export default defineConfig(({mode}) => ({
  root: import.meta.dirname,
  clearScreen: false,
  plugins: [react(), svgr({include: '**/*.svg'})],
  define: {global: 'globalThis', __DEV__: mode !== 'production'},
  resolve: {
    alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
    extensions,
  },
  optimizeDeps: {rolldownOptions: {resolve: {extensions}, moduleTypes}},
  build: {
    // Only tests load the build; they need it quickly and with readable stack traces.
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    assetsInlineLimit: 0,
    rolldownOptions: {moduleTypes},
  },
  server: {
    host: '127.0.0.1',
    strictPort: true,
    proxy: {
      '/api/': {
        target: process.env.PREVIEW_API_URL,
        ws: true,
        rewrite: requestPath => requestPath.replace(/^\/api/, ''),
      },
    },
  },
}));
