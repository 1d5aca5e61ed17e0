import * as v from 'valibot';

/** Turns one kind of record into text and back, checking it both ways. */
export interface Codec<T> {
  /** Throws rather than write what could not be read again. */
  encode(value: Readonly<T>): string;
  /** `null` unless all of the text is sound. */
  decode(text: string | null | undefined): T | null;
  /** Whatever is still sound in damaged copies of one record. */
  salvage(copies: readonly string[]): T | null;
}

interface ListCodec<T> extends Codec<T[]> {
  /** One sound item, without the cost of checking the others. */
  pick(text: string, id: string): T | null;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

const parseLine = (line: string): unknown => parseJson(line.replace(/,$/, ''));

export function valueCodec<T>(schema: v.GenericSchema<T>): Codec<T> {
  return {
    encode(value) {
      // Valibot's own error would quote the journal.
      if (!v.is(schema, value)) throw new TypeError('The record does not fit its schema');
      return JSON.stringify(value);
    },
    decode(text) {
      const value = text && parseJson(text);
      return v.is(schema, value) ? value : null;
    },
    salvage: () => null,
  };
}

/** An object of flags and codes. A field that damaged copies lack, or differ on, falls back. */
export function fieldsCodec<T extends object>(schema: v.GenericSchema<T>, fallback: T): Codec<T> {
  return {
    ...valueCodec(schema),
    salvage: (copies) =>
      Object.keys(fallback).reduce((record, name) => {
        const field = new RegExp(`"${name}":(true|false|null|"[\\w-]*")`);
        const [value, ...others] = copies
          .map((copy) => parseJson(field.exec(copy)?.[1] ?? ''))
          .filter((found) => v.is(schema, { ...record, [name]: found }));
        const isKnown = value !== undefined && others.every((other) => other === value);
        return isKnown ? { ...record, [name]: value } : record;
      }, fallback),
  };
}

/** A JSON array with one item on each line, so that damage costs only the lines it touches. */
export function listCodec<T extends { id: string }>(schema: v.GenericSchema<T>): ListCodec<T> {
  const item = valueCodec(schema);
  const isSound = (value: unknown): value is T => v.is(schema, value);
  return {
    encode: (items) => `[\n${items.map(item.encode).join(',\n')}\n]`,
    decode: valueCodec<T[]>(v.array(schema)).decode,
    salvage(copies) {
      const sound = copies.flatMap((copy) => {
        const parsed = parseJson(copy);
        return (Array.isArray(parsed) ? parsed : copy.split('\n').map(parseLine)).filter(isSound);
      });
      const byId = new Map(sound.map((found) => [found.id, found]));
      return byId.size > 0 ? [...byId.values()] : null;
    },
    pick(text, id) {
      const at = text.indexOf(`"id":${JSON.stringify(id)}`);
      if (at < 0) return null;
      const found = parseLine(text.slice(text.lastIndexOf('\n', at) + 1, text.indexOf('\n', at)));
      return isSound(found) ? found : null;
    },
  };
}
