export interface Credentials {
  email: string;
  password: string;
}

export interface Account {
  id: string;
  email: string;
}

export const MIN_PASSWORD_LENGTH = 8;

export const tidyEmail = (typed: string) => typed.trim().toLowerCase();

export const isEmail = (typed: string) =>
  /^[^\s@,]+@([^\s@.,]+\.)+[^\s@.,]{2,}$/.test(tidyEmail(typed));
