import { z } from 'zod';

/** Encodes the sort key of a page's last row. Clients treat the result as opaque. */
export function encodeCursor(sortKey) {
  return Buffer.from(JSON.stringify(sortKey)).toString('base64url');
}

function decodeCursor(cursor, parseContext) {
  try {
    return JSON.parse(Buffer.from(cursor, 'base64url').toString());
  } catch {
    parseContext.addIssue({ code: 'custom', message: 'cursor is not base64url-encoded JSON' });
    return z.NEVER;
  }
}

/** An optional `cursor` query parameter that decodes to `sortKeySchema`. */
export function createCursorSchema(sortKeySchema) {
  return z.string().max(200).transform(decodeCursor).pipe(sortKeySchema).optional();
}

/** Splits `rows`, fetched with a limit of `pageSize + 1`, into a page and the next cursor. */
export function slicePage(rows, pageSize, getSortKey) {
  const page = rows.slice(0, pageSize);
  const nextCursor = rows.length > pageSize ? encodeCursor(getSortKey(page.at(-1))) : null;
  return { page, nextCursor };
}
