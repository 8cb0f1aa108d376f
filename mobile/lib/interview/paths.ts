// Dotted paths into an answers document, such as taxpayer.employments.a1.wageTaxCents.
import type { Answers } from "@/lib/api/types";

type Node = Record<string, unknown>;

// Each evaluation resolves and splits the same paths. A new string would also be hashed again for each look-up.
const RESOLVED_PATHS_BY_ITEM_ID = new Map<string, Record<string, string>>();
const SEGMENTS_BY_PATH = new Map<string, string[]>();

export function resolvePath(path: string, itemId: string | null): string {
  if (!itemId) return path;
  if (!RESOLVED_PATHS_BY_ITEM_ID.has(itemId)) RESOLVED_PATHS_BY_ITEM_ID.set(itemId, {});
  return (RESOLVED_PATHS_BY_ITEM_ID.get(itemId)![path] ??= path.replace("*", itemId));
}

export function getFieldName(path: string): string {
  return path.slice(path.lastIndexOf(".") + 1);
}

export function isWithinPath(path: string, ancestorPath: string): boolean {
  return path === ancestorPath || path.startsWith(`${ancestorPath}.`);
}

/** True for the parts of the answers that the server derives from the bookkeeping. */
export function isDerivedPath(path: string): boolean {
  return /^\w+\.(vatSummary|businesses\.[^.]+\.statement)\./.test(path);
}

function splitPath(path: string): string[] {
  if (!SEGMENTS_BY_PATH.has(path)) SEGMENTS_BY_PATH.set(path, path.split("."));
  return SEGMENTS_BY_PATH.get(path)!;
}

/** Returns undefined for an unanswered path. */
export function getAnswer(answers: Answers, path: string): unknown {
  let value: unknown = answers;
  for (const segment of splitPath(path)) {
    value = (value as Node)[segment];
    if (value === undefined || value === null) return undefined;
  }
  return value;
}

function replaceValue(node: Node, [segment, ...remainingSegments]: string[], value: unknown): Node {
  const child =
    remainingSegments.length > 0 ? replaceValue((node[segment] ?? {}) as Node, remainingSegments, value) : value;
  const copy = { ...node, [segment]: child };
  if (child === undefined) delete copy[segment];
  return copy;
}

export function setAnswer(answers: Answers, path: string, value: unknown): Answers {
  return replaceValue(answers, splitPath(path), value);
}

function omitPaths(node: Node, segmentLists: string[][], depth: number): Node {
  const copy = { ...node };
  const nestedListsBySegment = new Map<string, string[][]>();
  for (const segments of segmentLists) {
    const segment = segments[depth];
    if (segments.length === depth + 1) delete copy[segment];
    else if (nestedListsBySegment.has(segment)) nestedListsBySegment.get(segment)!.push(segments);
    else nestedListsBySegment.set(segment, [segments]);
  }
  nestedListsBySegment.forEach((nestedLists, segment) => {
    if (segment in copy) copy[segment] = omitPaths(node[segment] as Node, nestedLists, depth + 1);
  });
  return copy;
}

/** Copies each object on the way once, whereas repeated deleteAnswer calls copy a collection once per item. */
export function deleteAnswers(answers: Answers, paths: string[]): Answers {
  const answeredPaths = paths.filter((path) => getAnswer(answers, path) !== undefined);
  return answeredPaths.length === 0 ? answers : omitPaths(answers, answeredPaths.map(splitPath), 0);
}

export function deleteAnswer(answers: Answers, path: string): Answers {
  return getAnswer(answers, path) === undefined ? answers : setAnswer(answers, path, undefined);
}
