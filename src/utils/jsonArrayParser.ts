/** Bounds the memory and time spent on a large file that has no such array. */
const MAX_OUTLINE_LENGTH = 8_000_000;

/** The nesting depth inside the root object, and inside one of its arrays. */
const ROOT_DEPTH = 1;
const ARRAY_DEPTH = 2;

interface JsonArrayParser {
  /** Takes the next chunk of the document, and returns the array's objects that end in it. */
  parseChunk(chunk: string): unknown[];
  /** Returns the document with `null` in place of each object that `parseChunk` has returned. */
  parseOutline(): unknown;
}

/**
 * Parses the objects in the root object's array `arrayKey` one at a time, so that a large document
 * is never in memory whole. It only finds their boundaries: `JSON.parse` validates every character,
 * and both methods throw on invalid JSON.
 */
export function createJsonArrayParser(arrayKey: string): JsonArrayParser {
  let outline = '';
  let pendingText = '';
  let depth = 0;
  let lastRootString = '';
  let isInString = false;
  let isEscaped = false;
  let isInArray = false;

  function readStringCharacter(character: string): void {
    if (character === '"' && !isEscaped) isInString = false;
    else if (depth === ROOT_DEPTH) lastRootString += character;
    isEscaped = character === '\\' && !isEscaped;
  }

  function parseChunk(chunk: string): unknown[] {
    const objects: unknown[] = [];
    let startIndex = 0;

    function takeText(endIndex: number): string {
      const text = pendingText + chunk.slice(startIndex, endIndex);
      pendingText = '';
      startIndex = endIndex;
      return text;
    }

    for (let index = 0; index < chunk.length; index += 1) {
      const character = chunk.charAt(index);
      if (isInString) {
        readStringCharacter(character);
      } else if (character === '"') {
        isInString = true;
        if (depth === ROOT_DEPTH) lastRootString = '';
      } else if (character === '[') {
        if (depth === ROOT_DEPTH) isInArray = lastRootString === arrayKey;
        depth += 1;
      } else if (character === ']') {
        depth -= 1;
        if (depth === ROOT_DEPTH) isInArray = false;
      } else if (character === '{') {
        if (isInArray && depth === ARRAY_DEPTH) outline += `${takeText(index)}null`;
        depth += 1;
      } else if (character === '}') {
        depth -= 1;
        if (isInArray && depth === ARRAY_DEPTH) objects.push(JSON.parse(takeText(index + 1)));
      }
    }

    pendingText = takeText(chunk.length);
    if (!isInArray && pendingText.length > MAX_OUTLINE_LENGTH) {
      throw new RangeError(`More than ${MAX_OUTLINE_LENGTH} characters are outside "${arrayKey}"`);
    }
    return objects;
  }

  return { parseChunk, parseOutline: () => JSON.parse(outline + pendingText) as unknown };
}
