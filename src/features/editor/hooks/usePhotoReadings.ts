import { useEffect, useState } from 'react';
import type { Photo } from '@/domain/photo';
import { useDiary } from '@/shared/providers/DiaryContext';
import { useServices } from '@/shared/providers/ServicesContext';
import { useLanguage, useSettings } from '@/shared/store/ambient';
import { readInCloud, readOnPhone } from '../photoReading';

/** The quicker one first, so that chips which are already shown do not move under a finger. */
const READERS = ['phone', 'cloud'] as const;
export type Reader = (typeof READERS)[number];

type Reading = { state: 'reading' | 'failed' | 'done'; foods: string[] };

export interface PhotoReadings {
  readingsOf: (photo: Photo) => Reading[];
  /** The readers that could still be asked about this photo. */
  readersLeft: (photo: Photo) => Reader[];
  /** With every reader that is left, unless some are named. */
  read: (photo: Photo, readers?: readonly Reader[]) => void;
  /** Stops the sending of a photo that has left the form. */
  cancel: (photo: Photo) => void;
}

/** What has been seen in the form's photos. Nothing is read until `read` is called. */
export function usePhotoReadings(): PhotoReadings {
  const diary = useDiary();
  const services = useServices();
  const language = useLanguage();
  const { cloudPhoto } = useSettings();
  const [readings, setReadings] = useState<Record<string, Reading | undefined>>({});
  const [sendings] = useState(() => new Map<string, AbortController>());
  const canRead = {
    cloud: cloudPhoto && services.remote !== undefined,
    phone: services.photoLabeller.isAvailable,
  };

  useEffect(() => () => sendings.forEach((sending) => sending.abort()), [sendings]);

  function foodsIn(photo: Photo, reader: Reader): Promise<string[]> {
    if (reader === 'phone') return readOnPhone(services, photo, language);
    const sending = new AbortController();
    sendings.set(photo.id, sending);
    return readInCloud(diary, services, photo, { language, signal: sending.signal });
  }

  function readWith(photo: Photo, reader: Reader): void {
    const show = (reading: Reading): void =>
      setReadings((others) => ({ ...others, [keyOf(photo, reader)]: reading }));
    show({ state: 'reading', foods: [] });
    foodsIn(photo, reader).then(
      (foods) => show({ state: 'done', foods }),
      () => show({ state: 'failed', foods: [] }),
    );
  }

  function isLeft(photo: Photo, reader: Reader): boolean {
    const reading = readings[keyOf(photo, reader)];
    return canRead[reader] && (!reading || reading.state === 'failed');
  }

  return {
    readingsOf: (photo) => READERS.flatMap((reader) => readings[keyOf(photo, reader)] ?? []),
    readersLeft: (photo) => READERS.filter((reader) => isLeft(photo, reader)),
    read(photo, readers = READERS) {
      for (const reader of readers) if (isLeft(photo, reader)) readWith(photo, reader);
    },
    cancel: (photo) => sendings.get(photo.id)?.abort(),
  };
}

function keyOf(photo: Photo, reader: Reader): string {
  return `${reader} ${photo.id}`;
}
