// Metro resolves the subpaths of @hookform/resolvers to CommonJS, and they require the CommonJS
// build of react-hook-form. An `import` would add its ES module build to the bundle as well.
// eslint-disable-next-line @typescript-eslint/no-require-imports
const reactHookForm: typeof import('react-hook-form') = require('react-hook-form');

export const { Controller, useController, useForm, useWatch } = reactHookForm;
