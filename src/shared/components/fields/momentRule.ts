import type { TFunction } from 'i18next';
import { mixed, type MixedSchema } from 'yup';
import type { Moment } from '@/domain/moment';
import { isTooFarAhead } from '@/domain/time';
import type { Clock } from '@/services/Clock';

/** What a form asks of a `MomentField`'s value. */
export function momentRule(t: TFunction, clock: Clock): MixedSchema<Moment | null> {
  return mixed<Moment>()
    .nullable()
    .defined()
    .test(
      'is-past',
      t('time.inFuture'),
      (moment) => !moment || !isTooFarAhead(moment.at, clock.now()),
    );
}
