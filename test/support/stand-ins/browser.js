export function createBrowserStandIns() {
  return {
    fetchHop: jest.fn(() => Promise.reject(new TypeError('Network request failed'))),
    PageView: () => null,
  };
}
