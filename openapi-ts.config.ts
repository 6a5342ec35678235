import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './services/api/openapi.json',
  output: 'mobile-app/src/services/api/generated',
  plugins: [
    { name: '@hey-api/client-axios', throwOnError: true },
    { name: '@tanstack/react-query', queryKeys: { tags: true }, infiniteQueryKeys: { tags: true } },
    {
      name: 'valibot',
      requests: false,
      responses: false,
      '~resolvers': {
        // The server measures a string in code points; the default actions count UTF-16 units.
        string({ $, nodes, schema: { minLength, maxLength }, symbols }) {
          const buildAction = (name: string, limit: number | undefined) =>
            limit === undefined ? undefined : $(symbols.v).attr(name).call($.literal(limit));

          nodes.minLength = () => buildAction('minCodePoints', minLength);
          nodes.maxLength = () => buildAction('maxCodePoints', maxLength);
        },
      },
    },
  ],
});
