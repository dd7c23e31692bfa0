import type { outside as english } from '../en/outside';

export const outside: typeof english = {};
