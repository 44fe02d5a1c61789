/** The keys of an English resource with any text, so that a missing key fails the type check. */
export type Translation<Resource> = {
  [Key in keyof Resource]: Resource[Key] extends string ? string : Translation<Resource[Key]>;
};
