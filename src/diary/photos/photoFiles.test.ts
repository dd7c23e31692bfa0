import { addMeal, addMovement, aDiary, refuseInserts } from '@test/aDiary';
import { fakePhotoStore } from '@test/fakes/fakePhotoStore';
import * as fc from 'fast-check';
import { bareMovement } from '@/domain/movement';
import { barePhoto } from '@/domain/photo';
import { putDraftAside } from '../drafts';
import { removeMeal } from '../meals/writeMeals';
import { readMovement } from '../movements/readMovements';
import { removeMovement, saveMovement } from '../movements/writeMovements';
import { photos } from '../schema';
import { removeDroppedFiles, removeStrayFiles } from './photoFiles';

async function aWatchedFolder() {
  const { diary, database } = await aDiary();
  const folder = fakePhotoStore();
  diary.subscribe(() => removeDroppedFiles(diary, folder));

  function stored(id = diary.newId()) {
    const photo = barePhoto(id, null);
    void folder.write(photo.fileName, Uint8Array.of(1));
    return photo;
  }
  const saveWith = (id, photos) =>
    saveMovement(diary, id, { ...bareMovement(4, diary.now()), photos });
  return { diary, database, folder, stored, saveWith };
}

it('removes the file of a deleted meal, and no other', async () => {
  const { diary, folder, stored } = await aWatchedFolder();
  const soup = addMeal(diary, '2026-03-10 08:00', 'soup', { photos: [stored('soup')] });
  addMeal(diary, '2026-03-10 09:00', 'rice', { photos: [stored('rice')] });
  removeMeal(diary, soup);

  expect(folder.list()).toEqual(['rice.jpg']);
});

it('leaves a file whose row is still to come, as during a restore', async () => {
  const { diary, folder, stored } = await aWatchedFolder();
  stored('restored');
  removeMovement(diary, addMovement(diary, '2026-03-10 08:00', 4, { photos: [stored()] }));

  expect(folder.list()).toEqual(['restored.jpg']);
});

it('keeps the old file when the save that would replace it fails', async () => {
  const { database, folder, stored, saveWith } = await aWatchedFolder();
  saveWith('entry', [stored('old')]);
  refuseInserts(database, 'photos');

  expect(() => saveWith('entry', [stored('new')])).toThrow();
  expect(folder.list()).toContain('old.jpg');
});

it('removes at launch only the files that no entry or draft has', async () => {
  const { diary, folder, stored, saveWith } = await aWatchedFolder();
  saveWith('entry', [stored('saved')]);
  putDraftAside(diary, {
    id: 'draft',
    kind: 'movement',
    source: 'camera',
    opened: diary.now(),
    form: { photos: [stored('aside')] },
  });
  stored('stray');
  removeStrayFiles(diary, folder);

  expect(folder.list()).toEqual(['saved.jpg', 'aside.jpg']);
});

it('holds exactly the diary’s photos after any run of edits and deletions', async () => {
  const edit = fc.record({
    id: fc.constantFrom('a', 'b', 'c'),
    isDeleted: fc.boolean(),
    lost: fc.nat(2),
    gained: fc.nat(2),
  });

  const isExact = fc.asyncProperty(fc.array(edit, { minLength: 8 }), async (edits) => {
    const { diary, folder, stored, saveWith } = await aWatchedFolder();
    for (const { id, isDeleted, lost, gained } of edits) {
      const kept = readMovement(diary, id)?.photos.slice(lost) ?? [];
      if (isDeleted) removeMovement(diary, id);
      else saveWith(id, [...kept, ...Array.from({ length: gained }, () => stored())]);

      const rows = diary.db.select().from(photos).all();
      expect(folder.list().sort()).toEqual(rows.map((row) => row.fileName).sort());
    }
  });
  await fc.assert(isExact, { seed: 1, numRuns: 20 });
});
