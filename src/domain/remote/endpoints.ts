import { array, number, object, string, type InferType, type Schema } from 'yup';
import { readingPayload, sentFoodName, type ReadingPayload } from './readingPayload';

/** How long the app waits for any answer, in milliseconds. */
export const ANSWER_TIME_LIMIT = 30_000;
export const PHOTO_BYTE_LIMIT = 3 * 1024 * 1024;
export const SUGGESTION_LIMIT = 12;

const PHOTO_BASE64_LIMIT = (PHOTO_BYTE_LIMIT / 3) * 4;

/** One POST of JSON, as both the app and the server see it. */
export interface Endpoint<Sent, Reply> {
  path: string;
  maxBodyBytes: number;
  /** How many the server takes from one address. */
  perMinute: number;
  request: Schema<Sent>;
  reply: Schema<Reply>;
}

const placeRequest = object({
  lat: number().required().min(-90).max(90),
  lng: number().required().min(-180).max(180),
});
const placeReply = object({ name: string().required().max(255) });

const readingReply = object({ text: string().required().max(8000) });

/**
 * "/9j/" is the JPEG signature, FF D8 FF, in base64. yup's own message for a wrong type would
 * print the whole value, which here can be megabytes.
 */
const photoRequest = object({
  photo: string()
    .typeError('photo must be text')
    .required()
    .max(PHOTO_BASE64_LIMIT)
    .matches(/^\/9j\/[A-Za-z0-9+/]*={0,2}$/),
});
const photoReply = object({ foods: array(sentFoodName).required().max(SUGGESTION_LIMIT) });

export type PlaceRequest = InferType<typeof placeRequest>;
export type PlaceReply = InferType<typeof placeReply>;
export type ReadingReply = InferType<typeof readingReply>;
export type PhotoRequest = InferType<typeof photoRequest>;
export type PhotoReply = InferType<typeof photoReply>;

export const PLACE_ENDPOINT: Endpoint<PlaceRequest, PlaceReply> = {
  path: '/place',
  maxBodyBytes: 1024,
  perMinute: 60,
  request: placeRequest.exact().required(),
  reply: placeReply.required(),
};

export const READING_ENDPOINT: Endpoint<ReadingPayload, ReadingReply> = {
  path: '/reading',
  // Room for the longest entries at three bytes a character, and the summary.
  maxBodyBytes: 160 * 1024,
  perMinute: 6,
  request: readingPayload,
  reply: readingReply.required(),
};

export const PHOTO_ENDPOINT: Endpoint<PhotoRequest, PhotoReply> = {
  path: '/photo',
  maxBodyBytes: PHOTO_BASE64_LIMIT + 1024,
  perMinute: 12,
  request: photoRequest.typeError('The request must be an object').exact().required(),
  reply: photoReply.required(),
};
