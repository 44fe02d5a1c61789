import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';

const WORKLET_USE_PATTERN = /['"]worklet['"]|useAnimated(Style|Props|Reaction)\(|useDerivedValue\(/;

/** Reanimated needs its Babel plugin to find the values that an animated style depends on. */
export const workletsPlugin = {
  name: 'worklets',
  transform: {
    filter: {
      id: { include: /\.[jt]sx?$/, exclude: /\/\.vite\// },
      code: WORKLET_USE_PATTERN,
    },
    async handler(code: string, id: string) {
      const result = await transformAsync(code, {
        filename: id,
        babelrc: false,
        configFile: false,
        retainLines: true,
        parserOpts: { plugins: ['jsx', 'typescript'] },
        plugins: ['react-native-worklets/plugin'],
      });
      return { code: result?.code ?? code, map: null };
    },
  },
} satisfies Plugin;
