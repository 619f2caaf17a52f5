export const fileStrings = { en: { title: '' }, fr: { title: '' } };
