const OWN_SCHEME = /^afterfork:\/\/(?!expo-development-client)\/?/i;

/**
 * expo-router decodes the query of a whole link before it splits it, which would cut
 * "fish & chips" down to "fish". It leaves a bare path alone.
 */
export function pathOfLink({ path }: { path: string }): string {
  return path.replace(OWN_SCHEME, '/');
}
