import openApi from '../../../docs/openapi.json';
import { getRoutes } from '../../src/navigation/routeTable';

const apiFirstSegments = Object.keys(openApi.paths).map((path) => path.split('/')[1]);

describe.each(['signedOut', 'noFamily', 'parent', 'child'])('the routes of %s', (audience) => {
  const paths = getRoutes(audience).map((route) => route.path.replace(/:\w+/g, ':parameter'));

  test('include a first screen', () => {
    expect(paths).toContain('');
  });

  test('share no first path segment with the API', () => {
    expect(paths.filter((path) => apiFirstSegments.includes(path.split('/')[0]))).toEqual([]);
  });

  test('have distinct paths', () => {
    expect(paths).toEqual([...new Set(paths)]);
  });
});
