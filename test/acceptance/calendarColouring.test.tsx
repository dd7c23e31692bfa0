import { addMovement } from '../aDiary';
import { aPhone } from '../aPhone';
import { control, openApp } from '../screens';

const ORANGE = '#E67E22';

describe('7. Calendar colouring', () => {
  it('colours a day with types 4 and 7 orange, since 7 is the worst', async () => {
    const phone = await aPhone();
    addMovement(phone.diary, '2026-03-09 08:00', 4);
    addMovement(phone.diary, '2026-03-09 15:00', 7);
    await openApp(phone, '/calendar');

    expect(control('Mon 9 Mar, worst: type 7')).toHaveStyle({ backgroundColor: ORANGE });
  });
});
