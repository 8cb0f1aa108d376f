// A test holds these equal to the limits in server/openapi.json.
export const MAX_FILE_BYTES = 20_000_000 - 1;
export const MAX_DOCUMENT_COUNT = 200;
export const MAX_NAME_LENGTH = 100;
