import { profileDetailsSchema } from './profile';

test.each([
  ['', true],
  [' hello@example.com ', true],
  ['camille+books@café.example', true],
  ['hello', false],
  ['hello@example', false],
  ['hello@example..com', false],
  ['hello@example,com', false],
  ['hello there@example.com', false],
])('the validity of the e-mail address %p is %p', (email, expectedValidity) => {
  expect(profileDetailsSchema.shape.email.safeParse(email).success).toBe(expectedValidity);
});
