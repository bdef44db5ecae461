// Imports point down. Imports of types count too; tests may import anything.

const rules = [
  { name: 'no-circle-of-files', from: {}, to: { circular: true } },
  {
    name: 'no-circle-of-folders',
    scope: 'folder',
    from: { path: '^(backend/src/(modules/)?|packages/)[^/]+$' },
    to: { circular: true },
  },
  {
    name: 'no-backend-in-an-app',
    from: { path: '^(member-app|staff-console|packages)/', pathNot: '^packages/fake-centre/' },
    to: { path: '^backend/' },
  },
  {
    name: 'no-react-native-in-the-backend',
    from: { path: '^backend/src/cli/main\\.ts$' },
    to: {
      path: '^(packages/ui|member-app|staff-console)/|node_modules/(@?react|expo)',
      reachable: true,
    },
  },
];

module.exports = {
  forbidden: rules.map((rule) => ({ ...rule, severity: 'error' })),
  options: {
    tsPreCompilationDeps: true,
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '\\.test\\.' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default', 'types'],
    },
  },
};
