export const remote = {
  title: 'Optional features',
  offUntilChosen: 'off until you choose',
  placeLookup: {
    title: 'Record where you ate',
    sends: 'Sends a photo’s coordinates, once, for a place name',
  },
  cloudPhoto: { title: 'Cloud photo reading', sends: 'Sends only the meal photo being read' },
  sixMonthReading: {
    title: 'Six-month reading',
    sends: 'Sends a summary and 14 days of entries, and asks each time',
  },
  whereItGoes:
    'These go through Afterfork’s server, which stores nothing. Place names © OpenStreetMap contributors.',
  noServer: 'This build of Afterfork has no server, so these can’t be used and nothing is sent.',
};
