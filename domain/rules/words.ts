/** "on_hold" becomes "On hold". */
export function sentenceCase(word: string) {
  return word.charAt(0).toUpperCase() + word.slice(1).replaceAll('_', ' ');
}

export function plural(noun: string) {
  return /[^aeiou]y$/.test(noun) ? `${noun.slice(0, -1)}ies` : `${noun}s`;
}

/** "1 lead", "3 leads". */
export function countOf(count: number, noun: string) {
  return `${count.toLocaleString('en')} ${count === 1 ? noun : plural(noun)}`;
}

/** Joins the parts that are present with a middle dot. */
export function joinFacts(...parts: (string | null | undefined | false)[]) {
  return parts.filter(Boolean).join(' · ');
}

export function firstName(name: string) {
  return name.split(' ')[0] ?? name;
}

/** "340 kB", "2.5 MB". */
export function formatBytes(bytes: number) {
  const kilobytes = bytes / 1024;
  return kilobytes < 1000
    ? `${Math.ceil(kilobytes)} kB`
    : `${Number((kilobytes / 1024).toFixed(1))} MB`;
}
