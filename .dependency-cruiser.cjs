const TESTS = '\\.test\\.tsx?$|/testing/';

/** Imports point one way: screens → data → core, and routes → logic → platform and core. */
const forbid = (name, from, to, except = {}) => ({
  name,
  severity: 'error',
  from: { path: from, pathNot: [TESTS, ...(except.from ?? [])] },
  to: { path: to, pathNot: except.to },
});

module.exports = {
  forbidden: [
    {
      name: 'no-cycles',
      severity: 'error',
      from: {},
      to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only', 'dynamic-import'] } },
    },
    {
      name: 'core-has-no-io',
      severity: 'error',
      from: { path: '^packages/core/', pathNot: TESTS },
      to: { dependencyTypes: ['core'] },
    },
    forbid('core-stands-alone', '^packages/core/', '^apps/'),
    forbid('app-and-server-meet-in-core', '^apps/(mobile|server)/', '^apps/', { to: ['^apps/$1/'] }),
    forbid('source-leaves-tests-alone', '^(apps|packages)/', TESTS),
    forbid('server-platform-knows-no-feature', '^apps/server/src/platform/', '^apps/server/src/', {
      to: ['^apps/server/src/(platform/|config\\.ts)'],
    }),
    forbid('logic-knows-no-routes', '^apps/server/src/', 'routes\\.ts$', {
      from: ['(routes|feature)\\.ts$', '^apps/server/src/(app|features)\\.ts$'],
    }),
    forbid('route-files-only-name-screens', '^apps/mobile/src/app/', '^(apps|packages)/', {
      to: ['^apps/mobile/src/features/'],
    }),
    forbid('screens-know-no-route-files', '^apps/mobile/src/features/', '^apps/mobile/src/app/'),
    forbid('data-knows-no-screens', '^apps/mobile/src/data/', '^apps/mobile/src/(app|features|ui)/'),
    forbid('ui-knows-no-data', '^apps/mobile/src/ui/', '^apps/mobile/src/(app|features|data)/'),
    forbid(
      'app-platform-stands-alone',
      '^apps/mobile/src/platform/',
      '^apps/mobile/src/(app|features|data|ui)/',
    ),
  ],
  options: {
    exclude: 'node_modules',
    tsPreCompilationDeps: true,
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'require', 'default'] },
  },
};
