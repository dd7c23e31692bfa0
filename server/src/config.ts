import { number, object, string } from 'yup';
import { ANSWER_TIME_LIMIT } from '@/domain/remote/endpoints';

export interface ModelConfig {
  baseUrl: string;
  name: string;
  apiKey: string | undefined;
}

export interface ServerConfig {
  host: string;
  port: number;
  proxyHops: number;
  upstreamTimeLimit: number;
  model: ModelConfig | undefined;
  geocoderUrl: string | undefined;
}

/** yup's own `url` refuses "localhost", and fetch refuses an address that holds a password. */
function isHttpAddress(text: string): boolean {
  if (!URL.canParse(text)) return false;
  const { protocol, username, password } = new URL(text);
  return ['http:', 'https:'].includes(protocol) && username + password === '';
}

const address = string().test(
  'address',
  '${path} must be an http:// or https:// address with no user name or password',
  (text) => text === undefined || isHttpAddress(text),
);
const wholeNumber = number().typeError('${path} must be a number').integer().min(0);

const variables = object({
  HOST: string().default('127.0.0.1'),
  PORT: wholeNumber.max(65_535).default(8787),
  PROXY_HOPS: wholeNumber.default(0),
  UPSTREAM_TIMEOUT_MS: wholeNumber.min(1).lessThan(ANSWER_TIME_LIMIT).default(25_000),
  GEOCODER_URL: address,
  MODEL_BASE_URL: address,
  MODEL_NAME: string(),
  MODEL_API_KEY: string(),
}).test(
  'model',
  'MODEL_BASE_URL and MODEL_NAME must be set together',
  (set) => (set.MODEL_BASE_URL === undefined) === (set.MODEL_NAME === undefined),
);

/** A blank variable counts as unset: Node would take a blank HOST to mean every interface. */
export function readConfig(environment: Record<string, string | undefined>): ServerConfig {
  const given = Object.entries(environment)
    .map(([name, value]) => [name, value?.trim()])
    .filter(([, value]) => value);
  const set = variables.validateSync(Object.fromEntries(given));
  const { MODEL_BASE_URL: baseUrl, MODEL_NAME: name, MODEL_API_KEY: apiKey } = set;
  return {
    host: set.HOST,
    port: set.PORT,
    proxyHops: set.PROXY_HOPS,
    upstreamTimeLimit: set.UPSTREAM_TIMEOUT_MS,
    model: baseUrl && name ? { baseUrl, name, apiKey } : undefined,
    geocoderUrl: set.GEOCODER_URL,
  };
}
