export const MAX_QUANTITY = 99_999;
export const MAX_AMOUNT = 99_999_999;
export const MAX_FACE_VALUE = 100_000;
export const MAX_CUSTOM_DENOMINATIONS = 50;

export const MAX_TITLE_LENGTH = 60;
export const MAX_DESCRIPTION_LENGTH = 300;
export const MAX_LABEL_LENGTH = 20;
export const MAX_DENOMINATION_NAME_LENGTH = 20;
export const MAX_BUSINESS_NAME_LENGTH = 60;
