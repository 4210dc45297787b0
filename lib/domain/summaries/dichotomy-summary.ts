import type { NeighborType, TypeOutcome } from "../dichotomy";
import { formatList } from "../text-format";

export function buildDichotomySummary({ profile, neighbors }: TypeOutcome): string {
  const evenNeighbors = neighbors.filter(({ pair }) => pair.strength === "even");
  if (evenNeighbors.length > 0) {
    const { letters, codes } = formatNeighbors(evenNeighbors);
    return evenNeighbors.length === 1
      ? `${profile.summary} Your ${letters} was a tie, so ${codes} fits you just as well.`
      : `${profile.summary} Your ${letters} were ties, so ${codes} fit you just as well.`;
  }
  if (neighbors.length > 0) {
    const { letters, codes } = formatNeighbors(neighbors);
    return `${profile.summary} Your ${letters} won only narrowly, so ${codes} may fit you too.`;
  }
  return profile.summary;
}

function formatNeighbors(neighbors: NeighborType[]): { letters: string; codes: string } {
  return {
    letters: formatList(neighbors.map(({ pair }) => pair.winner.scale.key)),
    codes: formatList(neighbors.map(({ code }) => code)),
  };
}
