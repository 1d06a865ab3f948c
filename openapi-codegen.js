/** @type {import('@rtk-query/codegen-openapi').ConfigFile} */
module.exports = {
  schemaFile: './server/openapi.json',
  apiFile: './src/api/base-api.ts',
  apiImport: 'baseApi',
  outputFile: './src/api/generated.ts',
  exportName: 'api',
  hooks: { queries: true, lazyQueries: true, mutations: true },
  tag: true,
  // The store's listener refetches after a write, so a mutation's own tags would refetch its queries a second time.
  // `syncRuns` bypasses the listener and keeps its tag, which refetches the run log.
  endpointOverrides: [{ pattern: (name, { verb }) => verb !== 'get' && name !== 'syncRuns', invalidatesTags: [] }],
  encodePathParams: true,
  useUnknown: true,
};
