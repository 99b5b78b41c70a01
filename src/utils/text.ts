type Part = string | false | null | undefined;

/** Joins the parts that are there. */
export function joinParts(parts: Part[], separator = ' · '): string {
  return parts.filter(Boolean).join(separator);
}

/** Counts code points, so 𠮷 is one character. */
export function characterCount(text: string): number {
  return [...text].length;
}
