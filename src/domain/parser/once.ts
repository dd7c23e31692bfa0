/** Puts off building a value until its first use, so that the word lists cost nothing at launch. */
export function once<T>(build: () => T): () => T {
  let value: T | undefined;
  return () => (value ??= build());
}

/** The same for a table that is built one part at a time, such as the words of one letter. */
export function oncePer<Key, T>(build: (key: Key) => T): (key: Key) => T {
  const values = new Map<Key, T>();
  return (key) => {
    if (!values.has(key)) values.set(key, build(key));
    return values.get(key) as T;
  };
}
