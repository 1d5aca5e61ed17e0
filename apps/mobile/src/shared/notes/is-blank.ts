/** Whether a text would draw nothing: it has only spaces, format marks and fillers. */
export function isBlank(text: string): boolean {
  return /^[\s\p{Cc}\p{Default_Ignorable_Code_Point}]*$/u.test(text);
}
