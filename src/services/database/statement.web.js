// The library's own bind() and get() allocate and check for each value, which takes
// longer than SQLite's work on it. These call SQLite's C functions, which it also exports.

const encoder = new TextEncoder();
const decoder = new TextDecoder('utf-8', {ignoreBOM: true});

// UTF-8 takes at most this many bytes for each of a string's characters.
const MAX_BYTES = 3;

/** Up to this length, copying plain letters takes less than a call to the encoder. */
const SHORT = 100;

/** Writes a text as UTF-8, and gives its length in bytes. */
function writeText(text, heap, address) {
  let at = 0;
  const end = text.length < SHORT ? text.length : 0;
  while (at < end && text.charCodeAt(at) < 0x80) {
    heap[address + at] = text.charCodeAt(at++);
  }
  return at === text.length
    ? at
    : encoder.encodeInto(text, heap.subarray(address)).written;
}

export function makeRunner({capi, wasm}) {
  const c = wasm.exports;

  /** Copies the texts to `address`, where they have to stay until the statement has run. */
  function bind(statement, params, address) {
    const heap = wasm.heap8u();
    let free = address;
    params.forEach((value, index) => {
      if (typeof value === 'string') {
        const written = writeText(value, heap, free);
        c.sqlite3_bind_text(
          statement,
          index + 1,
          free,
          written,
          capi.SQLITE_STATIC,
        );
        free += written;
      } else if (value === null || value === undefined) {
        c.sqlite3_bind_null(statement, index + 1);
      } else if (Number.isSafeInteger(value)) {
        c.sqlite3_bind_int64(statement, index + 1, BigInt(value));
      } else {
        c.sqlite3_bind_double(statement, index + 1, value);
      }
    });
  }

  function readColumn(statement, index) {
    switch (c.sqlite3_column_type(statement, index)) {
      case capi.SQLITE_NULL:
        return null;
      case capi.SQLITE_TEXT: {
        const start = c.sqlite3_column_text(statement, index);
        const end = start + c.sqlite3_column_bytes(statement, index);
        return decoder.decode(wasm.heap8u().subarray(start, end));
      }
      default:
        return c.sqlite3_column_double(statement, index);
    }
  }

  /** Runs one of the library's prepared statements, and gives its rows as objects. */
  return function run(prepared, params) {
    if (params.length !== prepared.parameterCount) {
      throw new Error(
        `The query takes ${prepared.parameterCount} values, not ${params.length}.`,
      );
    }
    const length = params.reduce((sum, value) => sum + (value?.length ?? 0), 1);
    const address = wasm.alloc(length * MAX_BYTES);
    const names = prepared.columnCount > 0 ? prepared.getColumnNames() : [];
    const rows = [];
    try {
      bind(prepared.pointer, params, address);
      while (prepared.step()) {
        const row = {};
        names.forEach(
          (name, index) => (row[name] = readColumn(prepared.pointer, index)),
        );
        rows.push(row);
      }
      return rows;
    } finally {
      c.sqlite3_reset(prepared.pointer);
      wasm.dealloc(address);
    }
  };
}
