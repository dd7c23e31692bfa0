import type { stool as english } from '../en/stool';

export const stool: typeof english = {};
