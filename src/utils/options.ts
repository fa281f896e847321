import { sentenceCase } from '@domain/rules/words';

export type Option<Value> = { value: Value; label: string; caption?: string };

/** Choices for a string union, labelled by their own words. */
export function optionsOf<const Value extends string>(values: readonly Value[]): Option<Value>[] {
  return values.map((value) => ({ value, label: sentenceCase(value) }));
}
