// pdf.js reads a page's text with `for await`, which WebKit does not support on a ReadableStream.

async function* iterateStream(this: ReadableStream) {
  const reader = this.getReader();
  try {
    for (let result = await reader.read(); !result.done; result = await reader.read())
      yield result.value;
  } finally {
    reader.releaseLock();
  }
}

if (!(Symbol.asyncIterator in ReadableStream.prototype))
  Object.assign(ReadableStream.prototype, { [Symbol.asyncIterator]: iterateStream });
