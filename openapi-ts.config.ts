import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './services/api/openapi.json',
  output: 'mobile-app/src/services/api/generated',
  plugins: [
    { name: '@hey-api/client-axios', throwOnError: true },
    { name: '@tanstack/react-query', queryKeys: { tags: true }, infiniteQueryKeys: { tags: true } },
    { name: 'zod', requests: false, responses: false },
  ],
});
