import { JSONParser, type ParsedTokenInfo, TokenType } from '@streamparser/json';

import type { ByteChunks } from '@/services/types';

import { BackupFileError, type FileProblem } from './errors';
import { type Collection, COLLECTIONS, MAX_NESTING_DEPTH, MAX_VALUE_BYTE_COUNT } from './format';

/** The depth of the tokens between two records: inside the root object and a collection. */
const COLLECTION_DEPTH = 2;

const DEPTH_CHANGES: Partial<Record<TokenType, number>> = {
  [TokenType.LEFT_BRACE]: 1,
  [TokenType.LEFT_BRACKET]: 1,
  [TokenType.RIGHT_BRACE]: -1,
  [TokenType.RIGHT_BRACKET]: -1,
};

export type JsonEntry =
  /** A top-level field. The `value` of an array is always empty. */
  | { kind: 'field'; name: string; value: unknown }
  | { kind: 'record'; collection: Collection; index: number; value: unknown };

/**
 * Parses a JSON object from UTF-8 `chunks`, and yields the entries that each chunk completes: the
 * fields in `fieldNames`, the start of each array and the records of the collections.
 */
export async function* parseJsonEntries(
  chunks: ByteChunks,
  fieldNames: readonly string[]
): AsyncGenerator<JsonEntry[]> {
  const entries: JsonEntry[] = [];
  let byteCount = 0;
  let depth = 0;
  let valueStartOffset = 0;
  let lastTopLevelString = '';
  let recordPosition = 0;

  function checkValueSize(endOffset: number): void {
    if (endOffset - valueStartOffset > MAX_VALUE_BYTE_COUNT) {
      throw new BackupFileError({ code: 'valueTooLarge' });
    }
  }

  /** Handles a token that is outside every record, or is the first token of one. */
  function handleOuterToken({ token, value, offset }: ParsedTokenInfo): void {
    if (depth === 0 && token !== TokenType.LEFT_BRACE) {
      throw new BackupFileError({ code: 'wrongFormat' });
    }
    if (depth === 1 && token === TokenType.STRING) {
      lastTopLevelString = String(value);
    }
    if (depth === 1 && token === TokenType.LEFT_BRACKET) {
      entries.push({ kind: 'field', name: lastTopLevelString, value: [] });
      recordPosition = 1;
    }
    if (depth === COLLECTION_DEPTH && token === TokenType.COMMA) {
      recordPosition++;
    }
    checkValueSize(offset);
    valueStartOffset = offset;
  }

  function handleToken(tokenInfo: ParsedTokenInfo): void {
    if (depth <= COLLECTION_DEPTH) {
      handleOuterToken(tokenInfo);
    }
    depth += DEPTH_CHANGES[tokenInfo.token] ?? 0;
    if (depth > MAX_NESTING_DEPTH) {
      throw new BackupFileError({ code: 'nestingTooDeep', limit: MAX_NESTING_DEPTH });
    }
  }

  function describeSyntaxError(): FileProblem {
    const collection = COLLECTIONS.find((name) => name === lastTopLevelString);
    return collection && depth >= COLLECTION_DEPTH
      ? { code: 'damagedRecord', record: { collection, position: recordPosition } }
      : { code: 'notJson' };
  }

  const parser = new JSONParser({
    paths: [...fieldNames.map((name) => `$.${name}`), ...COLLECTIONS.map((name) => `$.${name}.*`)],
    keepStack: false,
  });
  parser.onToken = handleToken;
  parser.onValue = ({ key, value, stack }) => {
    const collection = COLLECTIONS.find((name) => name === stack[1]?.key);
    if (!collection) {
      entries.push({ kind: 'field', name: String(key), value });
    } else if (typeof key === 'number') {
      entries.push({ kind: 'record', collection, index: key, value });
    }
  };

  for await (const chunk of chunks) {
    try {
      parser.write(chunk);
    } catch (cause) {
      throw cause instanceof BackupFileError
        ? cause
        : new BackupFileError(describeSyntaxError(), { cause });
    }
    byteCount += chunk.length;
    checkValueSize(byteCount);
    yield entries.splice(0);
  }

  if (byteCount === 0) {
    throw new BackupFileError({ code: 'empty' });
  }
  if (!parser.isEnded) {
    throw new BackupFileError({ code: depth > 0 ? 'truncated' : 'notJson' });
  }
}
