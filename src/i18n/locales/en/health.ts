export const health = {
  title: 'Health',
  dailyAverage: 'daily average',
  metric: { steps: 'Steps', exerciseMin: 'Exercise', sleepMin: 'Sleep', weightKg: 'Weight' },
  kilograms: '{{weight}} kg',
  pounds: '{{weight}} lb',
  onDays: '{{days, number}} of {{total, number}} days',
  range: 'from {{least}} to {{most}}',
  daysABar: 'Each mark is the average of {{days}} days. Days without data are left out.',
  access: {
    readOnly: 'read only',
    reading: 'reading…',
    detail: 'Shows steps, exercise, sleep and weight beside your diary',
    grant: 'Grant in system settings',
    stays: 'Health data shows under the Habit chart and in the Calendar. It is never sent.',
  },
  appleHealth: {
    name: 'Apple Health',
    howToGrant: 'No data came back. Allow Afterfork under Settings › Privacy & Security › Health.',
    noStore: 'Apple Health isn’t available on this device.',
    failed: 'Couldn’t read Apple Health just now. Use the switch to try again.',
  },
  healthConnect: {
    name: 'Health Connect',
    howToGrant: 'No data came back. Allow Afterfork under Health Connect › App permissions.',
    noStore: 'Install or update Health Connect from Google Play, then switch this on again.',
    failed: 'Couldn’t read Health Connect just now. Use the switch to try again.',
  },
};
