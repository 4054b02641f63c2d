let consoleErrorSpy;

beforeEach(() => {
  consoleErrorSpy = jest.spyOn(console, 'error');
});

afterEach(() => {
  const errorCalls = consoleErrorSpy.mock.calls;
  consoleErrorSpy.mockRestore();
  expect(errorCalls).toEqual([]);
});
