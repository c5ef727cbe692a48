export function getFirstName(displayName: string): string {
  return displayName.split(' ')[0] ?? displayName;
}

/** Returns the first name of displayName, or all of it when another of familyNames shares it. */
export function getShortName(displayName: string, familyNames: readonly string[]): string {
  const firstName = getFirstName(displayName);
  const isAmbiguous = familyNames.filter((name) => getFirstName(name) === firstName).length > 1;
  return isAmbiguous ? displayName : firstName;
}
