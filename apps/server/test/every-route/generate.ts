import fc from 'fast-check';
import { multipart, type JsonSchema, type Request } from './operations';

const ODD_TEXT = [
  '',
  ' \n ',
  'a\u0000b',
  'lone \ud800 surrogate',
  '\u202eright to left',
  `e${'\u0301'.repeat(200)}`,
  "'); -- %_\\ <b>",
  'x'.repeat(9000),
  '__proto__',
];
const ODD_TIMES = ['0000-01-01', '9999-12-31', '2027-02-30'];
const ODD_NUMBERS = [-1, 0.5, 2 ** 15, 2 ** 31, 2 ** 53, -1e308];
const WRONG_TYPES = [null, true, [], [null], { a: 1 }];

/** What a careless client might put where this schema is expected. */
export function oddValues(schema: JsonSchema): unknown[] {
  const { anyOf, type, format, items } = schema;
  if (anyOf) return [...new Set(anyOf.flatMap(oddValues))];
  if (type === 'integer' || type === 'number') return [...ODD_NUMBERS, '1', 'NaN', null];
  if (format === 'date') return [...ODD_TIMES, 'a\u0000b', 1];
  if (format === 'date-time')
    return [...ODD_TIMES.map((day) => `${day}T23:59:59.999Z`), 'a\u0000b', 1];
  if (items) return [[], {}, 'text', ...oddValues(items).map((item) => [item, item])];
  const isFreeText = type === 'string' && !schema.enum && format !== 'uuid';
  return isFreeText ? [...ODD_TEXT, 1, ...WRONG_TYPES] : ['a\u0000b', '__proto__', 1, null, []];
}

/** Values that fit a schema. Ids are mostly those of real things, so that requests reach far. */
export function fitting(schema: JsonSchema, ids: string[]): fc.Arbitrary<unknown> {
  const { anyOf, type, format, items, properties = {}, required = [] } = schema;
  if (anyOf) return fc.oneof(...anyOf.map((option) => fitting(option, ids)));
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (items) return fc.array(fitting(items, ids), { maxLength: 4 });
  if (format === 'uuid')
    return fc.oneof({ weight: 4, arbitrary: fc.constantFrom(...ids) }, fc.uuid());
  if (format === 'email') return fc.emailAddress();
  if (format?.startsWith('date')) {
    const range = { min: new Date('0000-01-01'), max: new Date('9999-12-31'), noInvalidDate: true };
    return fc
      .date(range)
      .map((date) => date.toISOString().slice(0, format === 'date' ? 10 : undefined));
  }
  const bounds = { min: schema.minimum ?? -1000, max: schema.maximum ?? 1000 };
  if (type === 'integer') return fc.integer(bounds);
  if (type === 'number') return fc.double({ ...bounds, noNaN: true });
  if (type === 'boolean') return fc.boolean();
  if (type === 'null') return fc.constant(null);
  if (type !== 'object')
    return fc.string({
      unit: fc.oneof(
        fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
        fc.constantFrom(...'ab 1'),
      ),
      maxLength: 24,
    });
  const fields = Object.entries(properties).map(([name, field]) => [name, fitting(field, ids)]);
  return fc.record(Object.fromEntries(fields), { requiredKeys: required });
}

const json = (payload: string | Buffer) => ({ type: 'application/json', payload });

/** Bodies that are wrong as a whole, by name. */
export function brokenBodies(jpeg: Buffer): Record<string, Request['raw']> {
  const upload = multipart('photo', jpeg);
  return {
    'malformed JSON': json('{"a":'),
    'JSON null': json('null'),
    'a JSON array': json('[]'),
    'deep JSON': json('['.repeat(30_000) + ']'.repeat(30_000)),
    'a prototype key': json('{"__proto__":{"role":"moderator"}}'),
    'bytes that are not UTF-8': json(Buffer.from([0x7b, 0xff, 0xfe, 0x7d])),
    'oversized JSON': json(JSON.stringify({ a: 'x'.repeat(128 * 1024) })),
    'plain text': { type: 'text/plain', payload: '{}' },
    'a nonsense content type': { type: ';;', payload: '{}' },
    'multipart without a boundary': { ...upload, type: 'multipart/form-data' },
    'multipart that is cut short': { ...upload, payload: upload.payload.subarray(0, 300) },
    'a file in another field': multipart('other', jpeg),
    'a broken image': multipart('photo', jpeg.subarray(0, 200)),
  };
}
