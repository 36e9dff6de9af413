import { describe, expect, it } from 'vitest';
import { isEmail, MIN_PASSWORD_LENGTH, tidyEmail } from './credentials';

describe('an e-mail address', () => {
  it('is trimmed, and its case is ignored', () => {
    expect(tidyEmail('  Lan.Nguyen@Example.COM\n')).toBe('lan.nguyen@example.com');
  });

  it.each([
    'lan@example.com',
    ' LAN@EXAMPLE.COM ',
    'lan.nguyen+toeic@mail.example.edu.vn',
    "o'neil_99@my-school.vn",
  ])('may be %j', (typed) => {
    expect(isEmail(typed)).toBe(true);
  });

  it.each([
    '',
    'lan',
    'lan@',
    '@example.com',
    'lan@example',
    'lan@example.c',
    'lan@example.com.',
    'lan@.com',
    'lan@example..com',
    'lan@example,com',
    'lan@@example.com',
    'lan nguyen@example.com',
    'lan,nguyen@example.com',
    'lan@example.com, minh@example.com',
  ])('may not be %j', (typed) => {
    expect(isEmail(typed)).toBe(false);
  });
});

describe('a password', () => {
  it('needs at least 8 characters', () => {
    expect(MIN_PASSWORD_LENGTH).toBe(8);
  });
});
