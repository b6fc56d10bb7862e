export const backendUrl: string = location.origin;
