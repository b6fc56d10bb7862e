export const keyValue: Pick<Storage, 'getItem' | 'setItem' | 'removeItem'> = localStorage;
