export const screens = {};
export const forms = {};
