import { transformAsync } from '@babel/core'
import { defineConfig, type Plugin } from 'vite'

const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.mjs',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json'
]
const APP_FILE_PATTERN = /\/src\/.*\.tsx$/
const LIBRARY_FILE_PATTERN =
  /node_modules\/(react-native-(gesture-handler|reanimated)|@gorhom\/bottom-sheet)\/.*\.js$/
const WORKLET_CODE_PATTERN = /['"]worklet['"]|useAnimated|useDerivedValue/

// Reanimated's hooks find their dependencies through this Babel plugin.
function createWorkletsPlugin(filePatterns: RegExp[]): Plugin {
  return {
    name: 'worklets',
    transform: {
      filter: { id: filePatterns, code: WORKLET_CODE_PATTERN },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          plugins: ['react-native-worklets/plugin']
        })
        return result?.code ? { code: result.code, map: result.map } : null
      }
    }
  }
}

export default defineConfig(({ mode }) => ({
  root: 'dev/preview',
  plugins: [createWorkletsPlugin([APP_FILE_PATTERN, LIBRARY_FILE_PATTERN])],
  define: { __DEV__: String(mode !== 'production'), global: 'globalThis' },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions
  },
  optimizeDeps: {
    rolldownOptions: {
      resolve: { extensions },
      // The dependency scan sees app files before their types are stripped.
      plugins: [createWorkletsPlugin([LIBRARY_FILE_PATTERN])]
    }
  },
  build: {
    outDir: '../../out/preview',
    emptyOutDir: true
  },
  server: {
    host: '127.0.0.1',
    port: 5173,
    strictPort: true,
    proxy: {
      '^/(range/|email/|waitlist|entitlement/)': `http://${process.env.LISTEN_ADDRESS || '127.0.0.1:8080'}`
    }
  }
}))
