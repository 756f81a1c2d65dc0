import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { linkFor, linkProblem, settleLinks } from '../src';
import { layOutTree } from '../src/tree/layout';

const CARD = { width: 112, height: 131 };

/** `a>b` makes a the parent of b, and `a=b` marries them. Earlier links are older. */
const linksOf = (text) =>
  text.split(' ').map((id, index) => {
    const [fromId, toId] = id.split(/[>=]/);
    const updatedAt = new Date(index).toISOString();
    return { id, fromId, toId, type: id.includes('>') ? 'parent' : 'spouse', updatedAt };
  });

function draw(text) {
  const links = linksOf(text);
  const members = [...new Set(links.flatMap(({ fromId, toId }) => [fromId, toId]))].map((id) => ({ id }));
  const { valid } = settleLinks(links);
  const tree = layOutTree(members, valid, CARD);
  return { ...tree, members, valid, at: Object.fromEntries(tree.cards.map((card) => [card.member.id, card])) };
}

function expectEveryoneDrawn({ cards, lines, members, valid, at, width, height }) {
  expect(Object.keys(at).sort()).toEqual(members.map(({ id }) => id).sort());
  const overlap = (a, b) => a !== b && Math.abs(a.x - b.x) < CARD.width && Math.abs(a.y - b.y) < CARD.height;
  expect(cards.filter((a) => cards.some((b) => overlap(a, b)))).toEqual([]);
  expect([...cards, ...lines].filter(({ x, y }) => !(x > 0 && x < width && y > 0 && y < height))).toEqual([]);
  const inside = (card, { x, y }) => Math.abs(card.x - x) < CARD.width / 2 && Math.abs(card.y - y) < CARD.height / 2;
  const crosses = (line, card) =>
    line.y < card.y - CARD.height / 2 &&
    line.y + line.height > card.y + CARD.height / 2 &&
    inside(card, { ...line, y: card.y });
  // A line that has to run upwards, after marriages across generations, may pass behind a card.
  const downwards = valid.every(({ type, fromId, toId }) => type === 'spouse' || at[fromId].y < at[toId].y);
  expect(lines.filter((line) => downwards && cards.some((card) => crosses(line, card)))).toEqual([]);
  expect(valid.filter(({ type, fromId, toId }) => type === 'spouse' && at[fromId].y !== at[toId].y)).toEqual([]);
}

describe('links', () => {
  it.each([
    ['a>c', 'b>c', undefined],
    ['a>c b>c', 'd>c', 'tooManyParents'],
    ['a>b b>c', 'c>a', 'cycle'],
    ['a>b', 'b>a', 'cycle'],
    ['a>b', 'c>c', 'cycle'],
    ['a>b b>c', 'a=c', 'cycle'],
    ['a>b', 'a>b', 'alreadyLinked'],
    ['a=b', 'b=a', 'alreadyLinked'],
    ['a=b', 'a>b', 'alreadyLinked'],
    // A son-in-law adopted by his wife's father.
    ['a>b b=c', 'a>c', undefined],
  ])('given %s, %s meets %s', (existing, added, problem) => {
    expect(linkProblem(linksOf(existing), linksOf(added)[0])).toBe(problem);
  });

  it('runs from parent to child, whichever of them it is added on', () => {
    expect(linkFor('child', 'parent', 'mother')).toEqual(linkFor('mother', 'child', 'child'));
  });

  it('settles what two offline phones broke the same way on both', () => {
    const links = linksOf('a>c b>c d>c c>e e>a');
    const settled = settleLinks(links);
    expect(settled.excess.map(({ link, problem }) => [link.id, problem])).toEqual([
      ['d>c', 'tooManyParents'],
      ['e>a', 'cycle'],
    ]);
    expect(settleLinks([...links].reverse())).toEqual(settled);
  });
});

describe('the layout', () => {
  it('puts a member between two spouses, with the child of each below', () => {
    const tree = draw('m=a m=b m>x a>x m>y b>y');
    expectEveryoneDrawn(tree);
    const { m, a, b, x, y } = tree.at;
    expect(m.x).toBe((a.x + b.x) / 2);
    expect(Math.min(x.y, y.y)).toBeGreaterThan(m.y);
    expect(Math.sign(a.x - b.x)).toBe(Math.sign(x.x - y.x));
  });

  it('hangs a child from the couple, or from the one parent that it is linked to', () => {
    const startsAt = ({ lines }, { x, y }) => lines.some((line) => line.height > 0 && line.x === x && line.y === y);
    const one = draw('a=b a>c');
    const both = draw('a=b a>c b>c');
    const couple = { x: (both.at.a.x + both.at.b.x) / 2, y: both.at.a.y };
    expectEveryoneDrawn(one);
    expect([startsAt(one, one.at.a), startsAt(one, couple)]).toEqual([true, false]);
    expect([startsAt(both, both.at.a), startsAt(both, couple)]).toEqual([false, true]);
  });

  it('sets brothers and sisters in order of birth', () => {
    const born = { p: null, a: '1975-01-01', b: '1970-01-01', c: '1972-01-01' };
    const members = Object.entries(born).map(([id, birthDate]) => ({ id, birthDate }));
    expect(layOutTree(members, linksOf('p>a p>b p>c'), CARD).cards.map(({ member }) => member.id)).toEqual([...'pbca']);
  });

  it('draws everyone apart, whatever the shape', () => {
    const member = fc.nat(19);
    const link = fc.tuple(member, fc.constantFrom('>', '>', '='), member).map((parts) => parts.join(''));
    const family = fc.array(link, { minLength: 1, maxLength: 40, size: 'max' });
    fc.assert(
      fc.property(family, (links) => expectEveryoneDrawn(draw(links.join(' ')))),
      { seed: 11, numRuns: 150 },
    );
  });
});
