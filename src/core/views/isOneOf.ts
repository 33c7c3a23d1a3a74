export function isOneOf<Value extends string>(
  values: readonly Value[],
  text: string,
): text is Value {
  return (values as readonly string[]).includes(text);
}
