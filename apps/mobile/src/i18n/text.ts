export function getFirstName(fullName: string): string {
  return fullName.split(' ')[0] ?? fullName;
}

/** Joins the parts that are present with a middle dot. */
export function joinCaption(...parts: (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
