/** Like Android, it has no classifier, until a test says what it sees. */
export function fakePhotoLabeller() {
  const labeller = {
    isAvailable: false,
    label: jest.fn().mockResolvedValue([]),
    sees(...identifiers: string[]) {
      labeller.isAvailable = true;
      labeller.label.mockResolvedValue(
        identifiers.map((identifier) => ({ identifier, confidence: 0.8 })),
      );
    },
  };
  return labeller;
}
