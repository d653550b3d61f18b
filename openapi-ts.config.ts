import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './server/openapi.json',
  // The generated runtime names DOM types that React Native's tsconfig lacks. Call sites stay checked.
  output: { path: 'src/api/generated', header: ['// @ts-nocheck'] },
  plugins: [
    { name: '@hey-api/client-axios', throwOnError: true },
    '@hey-api/typescript',
    '@hey-api/sdk',
  ],
});
