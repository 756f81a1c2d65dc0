import { inStableOrder, LIMITS, type TreeLink } from '../records';

export type Kinship = Pick<TreeLink, 'fromId' | 'toId' | 'type'>;
export type LinkProblem = 'alreadyLinked' | 'tooManyParents' | 'cycle';

export const RELATIONS = ['parent', 'spouse', 'child'] as const;
export type Relation = (typeof RELATIONS)[number];

/** The link that makes `relativeId` the member's parent, spouse or child. */
export const linkFor = (memberId: string, relation: Relation, relativeId: string): Kinship =>
  relation === 'parent'
    ? { type: 'parent', fromId: relativeId, toId: memberId }
    : { type: relation === 'child' ? 'parent' : 'spouse', fromId: memberId, toId: relativeId };

/** Who a link's other end is to the member; nothing if the link is not theirs. */
export function relativeIn(link: Kinship, memberId: string): { id: string; relation: Relation } | undefined {
  if (link.toId === memberId) return { id: link.fromId, relation: link.type };
  if (link.fromId === memberId) return { id: link.toId, relation: link.type === 'parent' ? 'child' : 'spouse' };
  return undefined;
}

/** The ids of each child's parents. */
export function parentsByChild(links: readonly Kinship[]): Map<string, string[]> {
  const parents = new Map<string, string[]>();
  for (const link of links) addParent(parents, link);
  return parents;
}

function addParent(parents: Map<string, string[]>, { type, fromId, toId }: Kinship): void {
  if (type === 'parent') parents.set(toId, [...(parents.get(toId) ?? []), fromId]);
}

function descendsFrom(parents: Map<string, string[]>, memberId: string, ancestorId: string): boolean {
  const line = new Set([memberId]);
  for (const id of line) parents.get(id)?.forEach((parentId) => line.add(parentId));
  return line.has(ancestorId);
}

/** Why a link cannot join the valid `links`, if it cannot. */
export function linkProblem(
  links: readonly Kinship[],
  { type, fromId, toId }: Kinship,
  parents = parentsByChild(links),
): LinkProblem | undefined {
  const circular = descendsFrom(parents, fromId, toId);
  if (type === 'parent' && circular) return 'cycle';
  if (links.some((link) => relativeIn(link, fromId)?.id === toId)) return 'alreadyLinked';
  if (type === 'spouse') return circular || descendsFrom(parents, toId, fromId) ? 'cycle' : undefined;
  return (parents.get(toId)?.length ?? 0) >= LIMITS.parents ? 'tooManyParents' : undefined;
}

export interface SettledLinks {
  valid: TreeLink[];
  excess: { link: TreeLink; problem: LinkProblem }[];
}

/** Two offline phones can together give a member three parents or close a cycle. The older links stand. */
export function settleLinks(links: readonly TreeLink[]): SettledLinks {
  const settled: SettledLinks = { valid: [], excess: [] };
  const parents = new Map<string, string[]>();
  for (const link of inStableOrder(links)) {
    const problem = linkProblem(settled.valid, link, parents);
    if (problem) {
      settled.excess.push({ link, problem });
    } else {
      settled.valid.push(link);
      addParent(parents, link);
    }
  }
  return settled;
}
