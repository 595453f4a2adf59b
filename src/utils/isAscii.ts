const NON_ASCII_CHARACTER = /[\u0080-\uffff]/;

export const isAscii = (text: string): boolean =>
  !NON_ASCII_CHARACTER.test(text);
