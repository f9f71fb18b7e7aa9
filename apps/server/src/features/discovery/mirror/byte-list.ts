const GROWTH = { factor: 1.2, bytes: 1024 };

/** Bytes with no gaps between them, and room to grow. */
export class ByteList {
  bytes = Buffer.alloc(0);
  view = new DataView(this.bytes.buffer);
  length = 0;

  /** Makes room for the caller to write into. */
  open(at: number, count: number): void {
    if (this.length + count > this.bytes.length) {
      const grown = Buffer.alloc(Math.ceil(GROWTH.factor * (this.length + count)) + GROWTH.bytes);
      grown.set(this.bytes);
      this.bytes = grown;
      this.view = new DataView(grown.buffer);
    }
    this.bytes.copyWithin(at + count, at, this.length);
    this.length += count;
  }

  cut(at: number, count: number): void {
    this.bytes.copyWithin(at, at + count, this.length);
    this.length -= count;
  }
}
