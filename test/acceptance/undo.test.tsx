import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { MINUTE } from '@/domain/time';
import { aPhone } from '../aPhone';
import { control, openApp, tap, wait } from '../screens';

describe('2. Undo', () => {
  const colourOfToday = () =>
    StyleSheet.flatten(control(/^Tue 10 Mar/).props.style).backgroundColor;

  beforeEach(async () => {
    const phone = await aPhone();
    await openApp(phone, '/stool');
    await tap('Type 5, soft');
    await wait(phone, MINUTE);
  });

  it('removes an entry that was logged a minute ago', async () => {
    await tap('Undo');

    expect(screen.getByText('No movements yet')).toBeOnTheScreen();
  });

  it('leaves the Calendar day uncoloured', async () => {
    await tap('Calendar');
    expect(colourOfToday()).toBeDefined();

    await tap('Stool');
    await tap('Undo');
    await tap('Calendar');
    expect(colourOfToday()).toBeUndefined();
  });
});
