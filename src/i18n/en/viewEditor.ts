export const viewEditor = {} as const;
