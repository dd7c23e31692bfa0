import { fireEvent, screen } from '@testing-library/react-native';
import { addMeal, addMovement, refuseInserts } from '@test/aDiary';
import { aPhone, type Phone } from '@test/aPhone';
import { pickTime } from '@test/editorSteps';
import { addFollowedMeals } from '@test/followedMeals';
import { control, openApp, settle, tap, type } from '@test/screens';
import { readMovementPage } from '@/diary/movements/readMovements';
import { NOTE_LIMIT, TYPED_SYMPTOM_LIMIT } from '@/domain/movement';

const saved = ({ diary }: Phone) => readMovementPage(diary, undefined);

/** Opens Details for a type 6 at 09:00 today, after `prepare` has filled the diary. */
async function inDetails(prepare?: (phone: Phone) => void) {
  const phone = await aPhone();
  addMovement(phone.diary, '2026-03-10 09:00', 6);
  prepare?.(phone);
  await openApp(phone, '/stool');
  await tap('Type 6, mushy, 09:00');
  return phone;
}

async function addingAnEarlierOne() {
  const phone = await aPhone();
  await openApp(phone, '/stool');
  await tap('Add an earlier movement');
  return phone;
}

describe('Details', () => {
  it('changes the consistency and its description as a type is picked', async () => {
    await inDetails();
    await tap('Type 1, very hard');

    expect(screen.getByRole('heading', { name: 'Type 1 · Very hard' })).toBeOnTheScreen();
    expect(screen.getByText('Small dry pellets that take effort')).toBeOnTheScreen();
  });

  it('puts the colour, the symptoms and the note on the row', async () => {
    await inDetails();
    await tap('Yellow');
    await tap('Urgency');
    await type('Note', 'After a run\n');
    await tap('Save');

    expect(screen.getByText('Yellow · Urgency · After a run')).toBeOnTheScreen();
  });

  it('takes an answer back on a second tap', async () => {
    const phone = await inDetails();
    for (const answer of ['Yellow', 'Gas', 'Pain', 'Yellow', 'Gas']) await tap(answer);
    await tap('Save');

    expect(saved(phone)).toMatchObject([{ colour: null, symptoms: ['pain'] }]);
  });

  it('changes only what was edited, also after a flight', async () => {
    const phone = await aPhone({ zone: 'Asia/Seoul' });
    addMovement(phone.diary, '2026-03-09 08:00', 6, {
      colour: 'green',
      symptoms: ['dizzy', 'gas'],
    });
    const [before] = saved(phone);
    phone.clock.travelTo('America/Los_Angeles');
    await openApp(phone, '/stool');
    await tap(/^Type 6, mushy, 08:00/);
    await type('Note', 'At the airport');
    await tap('Save');

    expect(saved(phone)).toEqual([{ ...before, note: 'At the airport' }]);
  });

  it('saves on the first tap while the cursor is in the note', async () => {
    const phone = await inDetails();
    fireEvent(screen.getByLabelText('Note'), 'focus', { nativeEvent: { target: 1 } });
    await type('Note', 'After a run');
    await tap('Save');

    expect(saved(phone)).toMatchObject([{ note: 'After a run' }]);
  });

  it('advises a doctor once for red stool with blood, and still saves', async () => {
    const phone = await inDetails();
    await tap('More symptoms');
    await tap('Blood');
    await tap('Red');
    expect(screen.getAllByText(/worth telling a doctor/)).toHaveLength(1);

    await tap('Save');
    expect(saved(phone)).toMatchObject([{ colour: 'red', symptoms: ['blood'] }]);
  });
});

describe('a typed symptom', () => {
  async function typeSymptom(text: string) {
    await tap('More symptoms');
    await type('Another symptom', text);
  }

  it('becomes a chosen chip', async () => {
    await inDetails();
    await typeSymptom('Headache');
    await tap('Add this symptom');

    expect(control('Headache')).toBeChecked();
  });

  it('is saved while it is still in its field', async () => {
    const phone = await inDetails();
    await typeSymptom('Headache');
    await tap('Save');

    expect(saved(phone)).toMatchObject([{ symptoms: ['Headache'] }]);
  });

  it('is offered again for the next movement', async () => {
    await inDetails(({ diary }) =>
      addMovement(diary, '2026-03-01 08:00', 4, { symptoms: ['Headache'] }),
    );

    expect(control('Headache')).not.toBeChecked();
  });

  it('is refused with its limit when it is too long', async () => {
    const phone = await inDetails();
    await typeSymptom('a'.repeat(TYPED_SYMPTOM_LIMIT + 1));
    await tap('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/can hold 80 characters/);
    expect(saved(phone)).toMatchObject([{ symptoms: [] }]);
  });
});

describe('nothing is lost', () => {
  it('when the user closes Details and then chooses to keep editing', async () => {
    const phone = await inDetails();
    phone.services.feedback.confirm.mockResolvedValue(false);
    await type('Note', 'After a run');
    await tap('Close');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('After a run');
  });

  it('when Delete is not confirmed', async () => {
    const phone = await inDetails();
    phone.services.feedback.confirm.mockResolvedValue(false);
    await tap('Delete');

    expect(saved(phone)).toHaveLength(1);
  });

  it('when a save fails', async () => {
    await inDetails(({ database }) => refuseInserts(database, 'movements'));
    await type('Note', 'After a run');
    await tap('Save');

    expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('After a run');
  });

  it('when a note is too long', async () => {
    const note = 'a'.repeat(NOTE_LIMIT + 1);
    await inDetails();
    await type('Note', note);
    await tap('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/can hold 2,000 characters/);
    expect(screen.getByLabelText('Note')).toHaveDisplayValue(note);
  });
});

describe('an earlier movement', () => {
  it('is saved at the time that was picked, with no Undo', async () => {
    await addingAnEarlierOne();
    await tap('Type 3, firm');
    await pickTime('2026-03-09 20:00');
    await tap('Save');

    expect(screen.getByRole('heading', { name: 'Yesterday' })).toBeOnTheScreen();
    expect(control('Type 3, firm, 20:00')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  it('needs a type', async () => {
    const phone = await addingAnEarlierOne();
    await tap('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/Pick a type from 1 to 7/);
    expect(saved(phone)).toEqual([]);
  });

  it('cannot be more than five minutes ahead', async () => {
    const phone = await addingAnEarlierOne();
    await tap('Type 3, firm');
    await pickTime('2026-03-10 12:36');
    await tap('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/still to come/);
    expect(saved(phone)).toEqual([]);
  });

  it('makes one entry when Save is tapped twice', async () => {
    const phone = await addingAnEarlierOne();
    await tap('Type 3, firm');
    fireEvent.press(control('Save'));
    fireEvent.press(control('Save'));
    await settle();

    expect(saved(phone)).toHaveLength(1);
  });
});

describe('Before this', () => {
  it('gives “often loose” with its counts and how much they can bear', async () => {
    await inDetails(({ diary }) => {
      addFollowedMeals(diary, [
        ['latte', [7, 7, 7]],
        ['rice', [4, 4, 4]],
      ]);
      addMeal(diary, '2026-03-10 07:00', 'latte');
    });

    expect(control(/^latte/)).toHaveTextContent(/often loose.*4 of 4 loose · could be chance/);
  });

  it('gives the counts of a food that mostly hard movements followed', async () => {
    await inDetails(({ diary }) => {
      addFollowedMeals(diary, [['cheese', [1, 1, 1]]]);
      addMeal(diary, '2026-03-10 07:00', 'cheese');
    });

    expect(control(/^cheese/)).toHaveTextContent(/no clear pattern.*1 of 4 loose · 3 hard/);
  });

  it('follows the time as it is corrected', async () => {
    await inDetails(({ diary }) => addMeal(diary, '2026-03-10 07:00', 'latte'));
    await pickTime('2026-03-10 06:00');

    expect(screen.getByText(/No foods were logged/)).toBeOnTheScreen();
  });

  it('opens a food, and finds Details as it was left on the way back', async () => {
    await inDetails(({ diary }) => addMeal(diary, '2026-03-10 07:00', 'latte'));
    await type('Note', 'After a run');
    await tap(/^latte/);
    expect(screen.getByRole('heading', { name: 'latte' })).toBeOnTheScreen();

    await tap('Back');
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('After a run');
  });
});
