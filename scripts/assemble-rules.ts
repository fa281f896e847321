import { readdirSync, readFileSync, writeFileSync } from 'node:fs';

/** Firestore takes one rules file; each area keeps its own part in `rules/`. */
export function assembleRules() {
  const parts = readdirSync('rules').map((name) => readFileSync(`rules/${name}`, 'utf8'));
  const body = parts.join('\n').replace(/^(?=.)/gm, '    ');
  writeFileSync(
    'firestore.rules',
    `rules_version = '2';\n\nservice cloud.firestore {\n  match /databases/{database}/documents {\n${body}  }\n}\n`,
  );
}
