const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const { schemas } = require('./server/openapi.json').components;

// Lowest first. A directory may import only from its own layer and the layers before it.
const LAYERS = [
  ['constants'],
  ['locales'],
  ['utils'],
  ['adapters'],
  ['api', 'store'],
  ['hooks'],
  ['components'],
  ['screens'],
  ['navigation'],
];

const layerConfigs = LAYERS.map((directories, layerIndex) => {
  const higherDirectories = LAYERS.slice(layerIndex + 1).flat();
  const patterns = [
    { group: ['../*', '@test/*'], message: 'Import other directories of src/ through "@/".' },
    ...higherDirectories.map((directory) => ({
      group: [`@/${directory}/*`],
      allowTypeImports: true,
      message: `${directory}/ is a higher layer.`,
    })),
  ];
  return {
    files: directories.map((directory) => `mobile/src/${directory}/**/*.{ts,tsx}`),
    ignores: ['**/*.test.*'],
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
});

// An enum that no other schema refers to is only a request parameter.
const schemasJson = JSON.stringify(schemas);
const serverEnumNames = Object.keys(schemas).filter(
  (name) => schemas[name].enum && schemasJson.includes(`/${name}"`),
);
const enumTableRestriction = {
  selector: `VariableDeclarator[init.properties.length>0] > Identifier > TSTypeAnnotation > [typeName.name=Record][typeArguments.params.0.typeName.name=/^(${serverEnumNames.join('|')})$/]`,
  message:
    'A newer server may send other values: use createEnumTable, or `satisfies` if no response supplies the key.',
};

module.exports = defineConfig([
  globalIgnores([
    'server',
    '**/dist',
    '**/.expo',
    'mobile/{android,ios}',
    'mobile/src/api/generated',
  ]),
  expoConfig,
  {
    settings: {
      'import/resolver': { typescript: { project: 'mobile/tsconfig.json' } },
      'import/internal-regex': '^@(test)?/',
      'import/ignore': ['node_modules'],
    },
    rules: {
      curly: ['error', 'multi-line'],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'max-lines': ['error', 300],
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['mobile/{src,dev}/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-restricted-syntax': ['error', enumTableRestriction],
    },
  },
  layerConfigs,
]);
