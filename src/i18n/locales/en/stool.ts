export const stool = {};
