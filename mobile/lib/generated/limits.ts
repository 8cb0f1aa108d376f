// Written by npm run generate. Do not edit.
export const MAX_ITEM_COUNT: number = 200;

export const MAX_MESSAGE_LENGTH: number = 5000;

export const MIN_PASSWORD_LENGTH: number = 8;

export const MAX_PASSWORD_LENGTH: number = 200;
