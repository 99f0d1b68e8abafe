/** Makes a mocked `addListener(listener)` function deliver the events passed to `emit`. */
export function mockEventSource(addListener: jest.SpyInstance) {
  const listeners = new Set<(event: unknown) => void>();
  addListener.mockImplementation((listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return {
    listeners,
    emit: (event: unknown) => [...listeners].forEach((listener) => listener(event)),
  };
}
