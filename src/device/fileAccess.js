// Handles are for `file://` URIs only: on Android, garbage collection can close a `content://` one.
import { File, FileMode } from 'expo-file-system';

function runWithHandle(uri, mode, task) {
  const handle = new File(uri).open(mode);
  try {
    return task(handle);
  } finally {
    handle.close();
  }
}

/**
 * Writes bytes, so that no native string conversion can drop a byte order mark. It uses a handle
 * because on iOS the `append` option of `write` raises an Objective-C exception on a full disk.
 */
export function appendText(uri, text) {
  runWithHandle(uri, FileMode.Append, (handle) =>
    handle.writeBytes(new TextEncoder().encode(text)),
  );
}

/** Returns fewer than `length` bytes at the end of the file. */
export function readBytes(uri, offset, length) {
  return runWithHandle(uri, FileMode.ReadOnly, (handle) => {
    handle.offset = offset;
    return handle.readBytes(length);
  });
}

export function listEntries(directory) {
  return directory.exists ? directory.list() : [];
}
