import getMetroCacheVersion from '../scripts/getMetroCacheVersion';

function getVersionWithUrl(apiUrl) {
  const environment = jest.replaceProperty(process, 'env', { EXPO_PUBLIC_API_URL: apiUrl });
  const cacheVersion = getMetroCacheVersion();
  environment.restore();
  return cacheVersion;
}

test('builds for different servers share no cached module', () => {
  const firstVersion = getVersionWithUrl('https://first.example.com');

  expect(getVersionWithUrl('https://second.example.com')).not.toBe(firstVersion);
});
