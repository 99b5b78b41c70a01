import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';
import { rnw } from 'vite-plugin-rnw';

/** Metro does this on the phone. Without it, the bottom sheet's animations never update. */
const worklets: Plugin = {
  name: 'worklets',
  transform: {
    filter: { id: /node_modules\/@gorhom\/bottom-sheet\/.*\.js$/ },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        configFile: false,
        plugins: ['react-native-worklets/plugin'],
      });
      return result?.code;
    },
  },
};

export default defineConfig({
  root: import.meta.dirname,
  cacheDir: `../node_modules/${process.env.PREVIEW_CACHE ?? '.vite'}`,
  plugins: [rnw(), worklets],
  optimizeDeps: { rolldownOptions: { plugins: [worklets] } },
  server: { host: '127.0.0.1' },
  preview: { host: '127.0.0.1' },
  build: { outDir: '../build/preview', emptyOutDir: true, chunkSizeWarningLimit: 4000 },
});
