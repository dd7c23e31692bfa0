import type { habit as english } from '../en/habit';

export const habit: typeof english = {};
