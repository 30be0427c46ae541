// What the app and the server agree on about sync. See docs/sync.md.

/** The most changes in one push. */
export const PUSH_SIZE = 500;

/** Names a record among all types. */
export const keyOf = (type, id) => `${type}/${id}`;

/** A version as JSON, around a record that is JSON already and need not be parsed. */
export const versionJson = ({type, updatedAt, changeId, deleted, body}) =>
  `{"type":"${type}","updatedAt":${updatedAt},"changeId":"${changeId}","deleted":${Boolean(deleted)},"record":${body}}`;

/** A row of either database as a version. */
export const versionOf = ({type, updatedAt, changeId, deleted, body}) => ({
  type,
  record: JSON.parse(body),
  updatedAt,
  changeId,
  deleted: Boolean(deleted),
});
