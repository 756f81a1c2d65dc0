import type { Kinship } from './links';

/** Members joined by marriage, who share a row, from left to right. Someone with two spouses stands between them. */
export function households(memberIds: readonly string[], links: readonly Kinship[]): string[][] {
  const spouses = new Map(memberIds.map((id) => [id, [] as string[]]));
  for (const { type, fromId, toId } of links) {
    if (type !== 'spouse') continue;
    spouses.get(fromId)?.push(toId);
    spouses.get(toId)?.push(fromId);
  }
  const spousesOf = (id: string): string[] => spouses.get(id) ?? [];

  function walk(id: string, met = new Set<string>()): Set<string> {
    met.add(id);
    for (const spouse of spousesOf(id)) if (!met.has(spouse)) walk(spouse, met);
    return met;
  }

  const seated = new Set<string>();
  return memberIds.flatMap((id) => {
    if (seated.has(id)) return [];
    const end = [...walk(id)].reduce((a, b) => (spousesOf(b).length < spousesOf(a).length ? b : a));
    const row = [...walk(end)];
    row.forEach((member) => seated.add(member));
    return [row];
  });
}
