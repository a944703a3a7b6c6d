const PURE_LIBRARIES = '^node_modules/((@types/|)d3-(scale|shape)|dinero[.]js|uuid|zod)/';
const REACT_LIBRARIES = 'node_modules/(@?react[^/]*|@tanstack/react-[^/]+|@types/react)/';
const PRODUCTION_SOURCE = '^(domain/src|server/src|app/src|app/web|app/index[.]ts)';

function forbidImports(name, from, to) {
  return { name, severity: 'error', from, to };
}

export default {
  forbidden: [
    forbidImports(
      'domain-is-pure',
      { path: '^domain/src/' },
      { pathNot: ['^domain/src/', PURE_LIBRARIES] },
    ),

    forbidImports(
      'app-never-imports-server',
      { path: '^app/(src/|web/|index)' },
      { path: '^server/' },
    ),
    forbidImports('server-never-imports-app', { path: '^server/src/' }, { path: '^app/' }),
    forbidImports(
      'no-cycles',
      {},
      { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
    ),

    forbidImports(
      'screens-use-state',
      { path: '^app/src/(screens|navigation)/' },
      { path: '^app/src/(sync|session)/', dependencyTypesNot: ['type-only'] },
    ),
    forbidImports(
      'state-knows-no-screens',
      { path: '^app/src/state/' },
      { path: '^app/src/(screens|navigation|ui)/' },
    ),
    forbidImports(
      'sync-and-session-hold-no-react',
      { path: '^app/src/(sync|session)/' },
      { path: [REACT_LIBRARIES, '^app/src/(screens|navigation|state|ui)/'] },
    ),
    forbidImports(
      'ui-knows-no-state',
      { path: '^app/src/ui/' },
      { path: '^app/src/(screens|navigation|state|sync|session)/' },
    ),

    forbidImports(
      'only-entries-build-adapters',
      { path: '^app/src/', pathNot: '^app/src/adapters/' },
      { path: '^app/src/adapters/' },
    ),

    forbidImports(
      'production-has-no-fakes',
      { path: PRODUCTION_SOURCE },
      { path: ['^(dev|test|bench)/', '^(app|domain|server)/test/'] },
    ),
    forbidImports('no-web-variants', { path: '^app/.*[.]web[.]tsx?$' }, {}),
    forbidImports('no-unresolved-imports', {}, { couldNotResolve: true }),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(app|server)/(dist|android|ios|vendor)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default', 'types'],
      mainFields: ['module', 'main', 'types'],
    },
  },
};
