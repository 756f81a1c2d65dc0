// `@memorial/core/tree-layout`: apart from the main export, so that only the tree's screen loads dagre.
import { Graph, layout, type OrderConstraint } from '@dagrejs/dagre';
import type { TreeMember } from '../records';
import { households } from './households';
import { ROW_GAP, SPOUSE_GAP, treeLines, type Line, type Point, type Size } from './lines';
import { parentsByChild, relativeIn, type Kinship } from './links';

export type { Line, Point, Size };

const HOUSEHOLD_GAP = 36;
const SIDE_MARGIN = 16;

type Member = Pick<TreeMember, 'id' | 'birthDate'>;

export interface TreeLayout<Placed extends Member = TreeMember> extends Size {
  /** The middle of each card, row by row. */
  cards: (Point & { member: Placed })[];
  /** They run to the middle of cards, so draw them first. */
  lines: Line[];
}

const elderFirst = (a: Member, b: Member): number =>
  (a.birthDate ?? 'unknown') + a.id < (b.birthDate ?? 'unknown') + b.id ? -1 : 1;

/** Keeps brothers and sisters in the order they were added to the graph, but for those who must stand near in-laws. */
const birthOrder = (graph: Graph): OrderConstraint[] =>
  graph.nodes().flatMap((box) => {
    const children = (graph.outEdges(box) ?? []).map(({ w }) => w).filter((w) => graph.inEdges(w)?.length === 1);
    return children.slice(1).map((right, index) => ({ left: children[index] ?? right, right }));
  });

/** Places every member, given the valid links. A household is one box to dagre, which keeps spouses side by side. */
export function layOutTree<Placed extends Member>(
  members: readonly Placed[],
  links: readonly Kinship[],
  card: Size,
): TreeLayout<Placed> {
  const ids = [...members].sort(elderFirst).map(({ id }) => id);
  const rows = households(ids, links);
  const boxes = new Map(rows.flatMap((row, index) => row.map((id) => [id, `box${index}`])));
  const boxOf = (id: string): string => boxes.get(id) ?? '';
  const parents = parentsByChild(links);
  const step = card.width + SPOUSE_GAP;

  const graph = new Graph().setGraph({ nodesep: HOUSEHOLD_GAP, ranksep: ROW_GAP, marginy: ROW_GAP });
  rows.forEach((row, index) => graph.setNode(`box${index}`, { ...card, width: row.length * step - SPOUSE_GAP }));
  // Half-brothers and half-sisters are grouped under their own parents.
  const seats = new Map(rows.flatMap((row) => row.map((id, seat) => [id, seat])));
  const parentsSeat = (id: string): number =>
    (parents.get(id) ?? []).reduce((mean, parentId, _, all) => mean + (seats.get(parentId) ?? 0) / all.length, 0);
  for (const id of [...ids].sort((a, b) => parentsSeat(a) - parentsSeat(b))) {
    for (const parentId of parents.get(id) ?? []) {
      if (boxOf(parentId) !== boxOf(id)) graph.setEdge(boxOf(parentId), boxOf(id), {});
    }
  }
  layout(graph, { constraints: birthOrder(graph) });
  const box = (id: string): Point => graph.node(boxOf(id));

  const centres = new Map<string, Point>();
  for (const row of rows) {
    const offset = (seat: number): number => (seat - (row.length - 1) / 2) * step;
    // Each spouse stands on the side of their own parents and children, so that fewer lines cross.
    const leanings = row.flatMap((id, seat) =>
      links
        .flatMap((link) => relativeIn(link, id) ?? [])
        .map((kin) => offset(seat) * Math.sign(box(kin.id).x - box(id).x)),
    );
    const side = leanings.reduce((sum, leaning) => sum + leaning, 0) < 0 ? -1 : 1;
    row.forEach((id, seat) => centres.set(id, { x: box(id).x + side * offset(seat), y: box(id).y }));
  }
  const centre = (id: string): Point => centres.get(id) ?? box(id);

  function passage(parentId: string, childId: string): number {
    // Marriages across generations can leave a child no lower than its parent.
    if (centre(childId).y <= centre(parentId).y) return centre(childId).x - step / 2;
    return graph.edge(boxOf(parentId), boxOf(childId)).points[2].x;
  }

  const lines = treeLines(links, { card, centre, passage });
  const cards = members.map((member) => ({ member, ...centre(member.id) })).sort((a, b) => a.y - b.y || a.x - b.x);
  // dagre measures only the boxes, and a line may pass outside them.
  const xs = [...cards.flatMap(({ x }) => [x - card.width / 2, x + card.width / 2]), ...lines.map(({ x }) => x)];
  const left = Math.min(...xs) - SIDE_MARGIN;
  const shifted = <Item extends Point>(item: Item): Item => ({ ...item, x: item.x - left });
  return {
    width: Math.max(...xs) + SIDE_MARGIN - left,
    height: graph.graph().height,
    cards: cards.map(shifted),
    lines: lines.map(shifted),
  };
}
