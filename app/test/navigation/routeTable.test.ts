import { getRoutes } from '../../src/navigation/routeTable';

describe.each(['signedOut', 'noFamily', 'parent', 'child'])('the routes of %s', (audience) => {
  const paths = getRoutes(audience).map((route) => route.path.replace(/:\w+/g, ':parameter'));

  test('include a first screen', () => {
    expect(paths).toContain('');
  });

  test('have distinct paths', () => {
    expect(paths).toEqual([...new Set(paths)]);
  });
});
