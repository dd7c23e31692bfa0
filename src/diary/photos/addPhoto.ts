import { newPhoto, type NewPhoto, type PhotoSource } from '@/domain/photo';
import { CameraDeniedError, type PickedPhoto } from '@/services/PhotoPicker';
import type { Services } from '@/services/Services';
import type { Diary } from '../Diary';
import { putDraftAside, type Draft, type PhotoPurpose } from '../drafts';
import { readSettings } from '../settings';

type PhotoServices = Pick<Services, 'photos' | 'photoPicker'>;

/** A source as a problem means that it failed. */
export type PhotoProblem = PhotoSource | 'cameraDenied' | 'placeDenied' | 'unsaved';

/** Empty when the user cancelled. */
export interface PickOutcome {
  added?: NewPhoto;
  problem?: PhotoProblem;
}

/** Opens the camera or the library, and stores the photo's file. The caller drops the draft. */
export async function pickPhoto(
  diary: Diary,
  services: PhotoServices,
  purpose: PhotoPurpose,
  source: PhotoSource,
): Promise<PickOutcome> {
  const draft = { ...purpose, source, opened: diary.now() };
  try {
    putDraftAside(diary, draft);
  } catch {
    return { problem: 'unsaved' };
  }
  const picking = services.photoPicker.pick(source, { place: keepsPlace(diary, draft) });
  return storePicked(diary, services, draft, picking);
}

/** Finishes the `pickPhoto` that the phone cut short by closing the app. */
export function recoverPhoto(
  diary: Diary,
  services: PhotoServices,
  draft: Draft,
): Promise<PickOutcome> {
  return storePicked(diary, services, draft, services.photoPicker.recover());
}

async function storePicked(
  diary: Diary,
  { photos }: PhotoServices,
  draft: Draft,
  picking: Promise<PickedPhoto | undefined>,
): Promise<PickOutcome> {
  const erased = diary.untilErased();
  let picked: PickedPhoto | undefined;
  try {
    picked = await picking;
    if (!picked || erased.aborted) return {};
    const added = newPhoto(diary.newId(), picked.exif, {
      source: draft.source,
      keepsPlace: keepsPlace(diary, draft),
      zone: diary.clock.zone,
      now: diary.clock.now(),
    });
    await photos.write(added.photo.fileName, picked.jpeg);
    return { added, problem: picked.isPlaceDenied ? 'placeDenied' : undefined };
  } catch (error) {
    if (error instanceof CameraDeniedError) return { problem: 'cameraDenied' };
    return { problem: picked ? 'unsaved' : draft.source };
  }
}

function keepsPlace(diary: Diary, { kind }: Draft): boolean {
  return kind !== 'movement' && readSettings(diary).placeLookup;
}
