/** Each call is a jest mock, so a test can see what was sent or change the answer. */
export function fakeRemote() {
  return {
    place: { lookup: jest.fn().mockResolvedValue({ name: 'Corner café' }) },
    reading: { run: jest.fn().mockResolvedValue({ text: 'A reading from the server.' }) },
    photoRead: { suggest: jest.fn().mockResolvedValue({ foods: ['bibimbap', 'kimchi'] }) },
  };
}
