import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: '../server/api/openapi.yaml',
  output: 'src/api/generated',
  plugins: [
    { name: '@hey-api/client-axios', throwOnError: true },
    '@hey-api/typescript',
    '@hey-api/sdk',
    { name: 'zod', requests: false, responses: false, dates: { offset: true } },
  ],
});
