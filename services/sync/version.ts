/**
 * Returns the `updatedAt` for an edit made now. It is later than every version in `editedVersions`,
 * so that an edit wins over what it edits even when the phone's clock is behind.
 */
export function createVersion(...editedVersions: (string | undefined)[]): string {
  const minimumTimes = editedVersions.map((version) => (version ? Date.parse(version) + 1 : 0));
  return new Date(Math.max(Date.now(), ...minimumTimes)).toISOString();
}
