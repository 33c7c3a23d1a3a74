export const viewList = {} as const;
