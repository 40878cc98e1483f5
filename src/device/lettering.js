export const lettering = {};
